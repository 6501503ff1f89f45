import fc from 'fast-check';
import { ATMOSPHERES, GLASS_STYLES } from '@/protocol/vocabulary';

// The ends of a channel are where contrast fails, so they come up often.
const channel = fc.oneof(fc.constantFrom(0, 255), fc.nat(255));

const anyColor = fc
  .tuple(channel, channel, channel)
  .map(channels => `#${Buffer.from(channels).toString('hex').toUpperCase()}`);

export const anyTheme = fc.record({
  atmosphere: fc.oneof(
    fc.constant('daylight'),
    fc.constantFrom(...ATMOSPHERES),
  ),
  accent: anyColor,
  gradientFrom: anyColor,
  gradientTo: anyColor,
  glassStyle: fc.constantFrom(...GLASS_STYLES),
});
