import { clamp, range } from 'es-toolkit';
import type { Dab, Ribbon, Size } from '@/src/types/scene.type';

/** From 0 to 1, and always the same for one index and seed, so a picture never shifts. */
export function chance(index: number, seed: number): number {
  const spread = Math.sin(index * 91.17 + seed * 37.71) * 24634.63;
  return spread - Math.floor(spread);
}

/** A line through a chance height at every whole `position`. */
export function peaks(position: number, seed: number): number {
  const index = Math.floor(position);
  const left = chance(index, seed);
  return left + (chance(index + 1, seed) - left) * (position - index);
}

export const turn = (x: number, y: number, radians: number) => ({
  x: x * Math.cos(radians) - y * Math.sin(radians),
  y: x * Math.sin(radians) + y * Math.cos(radians),
});

export const dab = (x: number, y: number, color: string, opacity = 1): Dab => ({
  x,
  y,
  color,
  opacity,
});

/** `ribAt` is given shares of the way along, from 0 to 1. */
export const ribbon = (
  steps: number,
  ribAt: (along: number) => Dab[],
): Ribbon => range(steps + 1).map(step => ribAt(step / steps));

/** A glow's mesh is only as fine as its size needs. */
function grainFor(radius: number) {
  if (radius < 3) {
    return { spokes: 4, falloff: [1, 0.8, 0] };
  }
  return radius < 120
    ? { spokes: 10, falloff: [1, 0.65, 0.16, 0] }
    : { spokes: 24, falloff: [1, 0.88, 0.62, 0.35, 0.15, 0.04, 0] };
}

/** An ellipse of light that fades out from its centre. `tilt` is in radians. */
export function glow(
  { x, y, color, opacity }: Dab,
  radiusX: number,
  radiusY = radiusX,
  tilt = 0,
): Ribbon {
  const { spokes, falloff } = grainFor(Math.min(radiusX, radiusY));
  return ribbon(spokes, along => {
    const angle = along * 2 * Math.PI;
    const rim = turn(
      radiusX * Math.cos(angle),
      radiusY * Math.sin(angle),
      tilt,
    );
    return falloff.map((share, ring) => {
      const out = ring / (falloff.length - 1);
      return dab(x + rim.x * out, y + rim.y * out, color, opacity * share);
    });
  });
}

/** Fills the picture with evenly spaced colours, from top to bottom. */
export const sky = ({ width, height }: Size, colors: string[]): Ribbon =>
  ribbon(1, along =>
    colors.map((color, row) =>
      dab(along * width, (height * row) / (colors.length - 1), color),
    ),
  );

interface Ridge {
  crestAt(x: number): number;
  crest: string;
  foot: string;
  /** How far under the crest its colour has become the foot's. */
  depth: number;
}

/** Land or water, from a crest line down to the bottom edge. */
export const ridge = (
  { width, height }: Size,
  { crestAt, crest, foot, depth }: Ridge,
): Ribbon =>
  ribbon(Math.ceil(width / 8), along => {
    const x = along * width;
    const y = crestAt(x);
    // A mesh has no anti-aliasing, so the edge fades in over one point.
    return [
      dab(x, y - 1, crest, 0),
      dab(x, y, crest),
      dab(x, y + depth, foot),
      dab(x, Math.max(height, y + depth), foot),
    ];
  });

/** Fades a speck near the middle, where behind an empty state's words it would read as a dot. */
export const hushed = (speck: Dab, { height }: Size): Dab => ({
  ...speck,
  opacity:
    speck.opacity *
    clamp((Math.abs(speck.y / height - 0.57) - 0.04) * 10, 0, 1),
});

/** Mostly faint, with a few that twinkle. `reach` is their share of the height. */
export function stars(
  size: Size,
  color: string,
  { spacing, reach }: { spacing: number; reach: number },
): Ribbon[] {
  const { width, height } = size;
  const count = Math.min(160, Math.ceil((width * height) / spacing ** 2));
  return range(count).flatMap(index => {
    const strength = chance(index, 3) ** 2;
    const star = hushed(
      dab(
        chance(index, 1) * width,
        chance(index, 2) * height * reach,
        color,
        0.45 + 0.55 * strength,
      ),
      size,
    );
    const point = glow(star, 1.2 + 0.6 * strength);
    return strength > 0.88
      ? [point, glow(star, 5, 0.8), glow(star, 0.8, 5)]
      : [point];
  });
}
