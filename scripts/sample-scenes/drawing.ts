import { range } from 'es-toolkit';

export const WIDTH = 640;
export const HEIGHT = 360;

/** The SVG of one moment; `time` runs from 0 to 1 over the scene. */
export type Scene = (time: number) => string;

export const repeat = (count: number, draw: (index: number) => string) =>
  range(count).map(draw).join('');

/** Looks random from 0 to 1, and is the same on every run. */
export const noise = (seed: number) =>
  Math.abs(Math.sin(seed * 91.7 + 4.3) * 5171.3) % 1;

export const gradient = (id: string, colours: string[]) =>
  `<linearGradient id="${id}" x2="0" y2="1">${repeat(
    colours.length,
    index =>
      `<stop offset="${index / (colours.length - 1)}" stop-color="${colours[index]}"/>`,
  )}</linearGradient>`;

export const sky = (colours: string[], height = HEIGHT) =>
  `${gradient('sky', colours)}<rect width="${WIDTH}" height="${height}" fill="url(#sky)"/>`;

export function glow(x: number, y: number, radius: number, colour: string) {
  const id = `glow${colour.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${colour}" stop-opacity=".75"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

export const stars = (count: number, height: number, drift = 0) =>
  repeat(
    count,
    index =>
      `<circle cx="${(noise(index) * WIDTH + WIDTH - drift) % WIDTH}" cy="${noise(index + 0.5) * height}" r="${0.6 + noise(index + 0.2)}" fill="#fff" opacity=".8"/>`,
  );

interface Ridge {
  base: number;
  rise: number;
  step: number;
  drift: number;
  fill: string;
}

export const ridge = ({ base, rise, step, drift, fill }: Ridge) =>
  `<path fill="${fill}" d="M${-step - drift} ${HEIGHT}${repeat(
    Math.ceil((WIDTH * 2) / step),
    index =>
      `L${(index - 1) * step - drift} ${base - rise * ((index % 2) * 0.5 + noise(index + base) / 2)}`,
  )}V${HEIGHT}z"/>`;

export const gauge = (y: number, level: number, colour: string) =>
  `<rect x="20" y="${y}" width="128" height="10" rx="5" fill="#000" opacity=".35"/>
   <rect x="20" y="${y}" width="${128 * level}" height="10" rx="5" fill="${colour}"/>`;
