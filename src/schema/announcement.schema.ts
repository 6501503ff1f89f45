import Joi from 'joi';
import { accept, computerInfoSchema, listOf } from '@/protocol/model.schema';
import type { ComputerInfo } from '@/protocol/model.type';
import { isDialableHost } from '@/src/libs/endpoint';
import type { Candidate, Sighting } from '@/src/types/computer.type';
import type { Announcement, Endpoint } from '@/src/types/platform.type';

const MOST_ADDRESSES = 16;

export const portSchema = Joi.number().integer().min(1).max(65_535);

const announcementSchema = Joi.object<
  Omit<Announcement, 'txt'> & { txt: ComputerInfo }
>({
  instance: Joi.string().required(),
  hosts: listOf(Joi.string().lowercase(), host => host).required(),
  port: portSchema.required(),
  txt: computerInfoSchema,
});

export const toCandidate = (
  { id, name, ver, sec }: ComputerInfo,
  endpoints: Endpoint[],
): Candidate => ({
  id,
  name,
  version: ver,
  encrypted: sec === '1',
  endpoints,
});

/** Undefined for a record without an id or a local address. */
export function readAnnouncement(input: Announcement): Sighting | undefined {
  const announcement = accept(announcementSchema, input);
  const hosts = announcement?.hosts
    .filter(isDialableHost)
    .slice(0, MOST_ADDRESSES);
  if (!announcement || !hosts?.length) {
    return undefined;
  }
  const { instance, port, txt } = announcement;
  return {
    instance,
    ...toCandidate(
      txt,
      hosts.map(host => ({ host, port })),
    ),
  };
}
