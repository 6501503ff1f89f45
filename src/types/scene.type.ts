export interface Size {
  width: number;
  height: number;
}

/** A point with a colour. */
export interface Dab {
  x: number;
  y: number;
  color: string;
  opacity: number;
}

/** A mesh whose colours blend between dabs: a run of ribs, all of one length. */
export type Ribbon = Dab[][];

/** From back to front. */
export type Scene = Ribbon[];

/** The two gradient colours, in the shades that a scene may use. */
export interface SceneColors {
  /** Text is readable on these three, and on any blend of them. */
  from: string;
  to: string;
  ground: string;
  /** Brighter than that, so only for specks thinner than a letter's stroke. */
  spark: string;
}

export type Composer = (size: Size, colors: SceneColors) => Scene;
