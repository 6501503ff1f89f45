import { createHash } from 'node:crypto';
import { getResponder } from '@homebridge/ciao';
import { isEqual, uniq } from 'es-toolkit';
import PQueue from 'p-queue';
import type { Advertise } from '@/desktop/companion.type';
import {
  advertisedHostname,
  privateAddresses,
} from '@/desktop/network/addresses';
import { describeComputer } from '@/protocol/computer/description';
import { SERVICE_TYPE } from '@/protocol/vocabulary';

/** Node has no event for a change of network. */
const ADDRESS_CHECK_MS = 3000;

function publish(
  { id, name, port }: Parameters<Advertise>[0],
  adapters: string[],
) {
  // Left to itself, ciao finds adapters by running system tools, and misreads some.
  const responder = getResponder({ interface: adapters, disableIpv6: true });
  // Phones show the text record's name. This one has only to be a valid DNS label that
  // changes with it, since Android reads a text record once for each instance.
  const label = createHash('sha256').update(`${id}${name}`).digest('hex');
  const service = responder.createService({
    name: `ClipPerch-${label.slice(0, 8)}`,
    hostname: advertisedHostname(id),
    type: SERVICE_TYPE,
    port,
    // Android 13 and older give an app one address, and the phone dials IPv4.
    disabledIpv6: true,
    txt: describeComputer({ id, name }),
  });
  return {
    announced: service.advertise(),
    async withdraw() {
      await service.destroy();
      await responder.shutdown();
    },
  };
}

/** Announces on the adapters that have a private IPv4 address, as those come and go. */
export const advertise: Advertise = (service, onError) => {
  const steps = new PQueue({ concurrency: 1 });
  let published: ReturnType<typeof publish> | undefined;
  let publishedOn: ReturnType<typeof privateAddresses> = [];

  const follow = (findAddresses: typeof privateAddresses) =>
    steps
      .add(async () => {
        const addresses = findAddresses();
        if (isEqual(addresses, publishedOn)) {
          return;
        }
        publishedOn = addresses;
        const outdated = published;
        published = undefined;
        await outdated?.withdraw();
        if (addresses.length > 0) {
          published = publish(
            service,
            uniq(addresses.map(each => each.adapter)),
          );
          published.announced.catch(onError);
        }
      })
      .catch(onError);

  void follow(privateAddresses);
  const timer = setInterval(follow, ADDRESS_CHECK_MS, privateAddresses);

  return () => {
    clearInterval(timer);
    return follow(() => []);
  };
};
