import type { Services } from '@/src/types/platform.type';

let installed: Services | undefined;

export function installServices(services: Services): void {
  installed = services;
}

/** The services that the entry point handed in. */
export function platform(): Services {
  if (!installed) {
    throw new Error('The remote has not been started');
  }
  return installed;
}
