import { clamp } from 'es-toolkit';
import scenes from '@/dev/demo/sample-frames.json';

/** A stretch of one drawn scene. `from` and `to` are fractions of that scene. */
export interface Footage {
  scene: number;
  from: number;
  to: number;
}

const positionIn = ({ from, to }: Footage, fraction: number) =>
  from + (to - from) * fraction;

/** Consecutive takes show different scenes. */
export const footageOfTake = (take: number): Footage => ({
  scene: take % scenes.length,
  from: 0,
  to: 1,
});

export const cutFootage = (
  footage: Footage,
  from: number,
  to: number,
): Footage => ({
  scene: footage.scene,
  from: positionIn(footage, from),
  to: positionIn(footage, to),
});

/** The JPEG, in base64, that lies `fraction` of the way through. */
export function pictureAt(footage: Footage, fraction: number): string {
  const pictures = scenes[footage.scene]!;
  const index = Math.floor(positionIn(footage, fraction) * pictures.length);
  return pictures[clamp(index, 0, pictures.length - 1)]!;
}
