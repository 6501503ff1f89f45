export const SERVICE_TYPE = 'capcompanion';
export const DEFAULT_PORT = 47800;
/** The level of the protocol that our computers speak. */
export const PROTOCOL_VERSION = '2.2.0';

export const ATMOSPHERES = [
  'daylight',
  'midnight',
  'aurora',
  'ember',
  'nebula',
  'tide',
] as const;
export const GLASS_STYLES = ['clear', 'frosted', 'tinted', 'solid'] as const;
export const AUDIO_KINDS = ['mic', 'system', 'app'] as const;
export const CLIP_KINDS = ['quick', 'extended', 'session', 'trim'] as const;
export const CLIP_STATES = ['saving', 'saved', 'failed', 'deleted'] as const;

/** Commands that a phone sends only when `status.features` names them. */
export const FEATURES = [
  'buffer.start',
  'clip.rename',
  'clip.frames',
  'audio.levels',
  'pair.forget',
] as const;

export const BUFFER_OFF_WARNING = 'buffer-off';

export const DEFAULT_THEME = {
  atmosphere: 'daylight',
  accent: '#2E7D78',
  gradientFrom: '#42A59F',
  gradientTo: '#A3F7B5',
  glassStyle: 'frosted',
} as const;

export const CLOSE_CODES = {
  normal: 1000,
  goingAway: 1001,
  refused: 1008,
  tooBig: 1009,
  busy: 1013,
} as const;
