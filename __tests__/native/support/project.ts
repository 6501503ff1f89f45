import { readdirSync, readFileSync } from 'node:fs';

export const read = file => readFileSync(file, 'utf8');

export const packageJson = JSON.parse(read('package.json'));
export const appName = JSON.parse(read('app.json')).name;

export const fontsIn = folder =>
  readdirSync(folder).filter(name => name.endsWith('.ttf'));

/** The first group of every match. */
export const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);
