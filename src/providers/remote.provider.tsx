import { useEffect, type PropsWithChildren } from 'react';
import { startRemote } from '@/src/service/remote.service';
import { useConnection } from '@/src/store/useConnection';
import type { Services } from '@/src/types/platform.type';

/** Runs the remote, and holds the screens back until the remembered theme is known. */
export function RemoteProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  useEffect(() => startRemote(services), [services]);
  return useConnection(state => state.ready) ? children : null;
}
