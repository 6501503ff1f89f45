import type { ComputerInfo } from '@/protocol/model.type';
import { PROTOCOL_VERSION } from '@/protocol/vocabulary';

/** What one of our computers says of itself, in its text record and to `info`. */
export const describeComputer = ({ id, name }: { id: string; name: string }) =>
  ({ id, name, ver: PROTOCOL_VERSION, sec: '1' }) satisfies ComputerInfo;
