import type { Atmosphere, Theme } from '@/protocol/model.type';
import { aurora } from '@/src/libs/theme/atmospheres/aurora';
import { daylight } from '@/src/libs/theme/atmospheres/daylight';
import { ember } from '@/src/libs/theme/atmospheres/ember';
import { midnight } from '@/src/libs/theme/atmospheres/midnight';
import { nebula } from '@/src/libs/theme/atmospheres/nebula';
import { tide } from '@/src/libs/theme/atmospheres/tide';
import { deriveSceneColors } from '@/src/libs/theme/palette';
import type { Composer, Scene, Size } from '@/src/types/scene.type';

const COMPOSERS: Record<Atmosphere, Composer> = {
  daylight,
  midnight,
  aurora,
  ember,
  nebula,
  tide,
};

export const composeAtmosphere = (theme: Theme, size: Size): Scene =>
  size.width > 0 && size.height > 0
    ? COMPOSERS[theme.atmosphere](size, deriveSceneColors(theme))
    : [];
