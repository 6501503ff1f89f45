/** Sizes and rates, all well above real use. Past one, the receiver refuses at once. */
export const LIMITS = {
  /** Characters in one socket frame or message from a phone. */
  commandChars: 16 * 1024,
  /** Characters in one message from a computer; a long `clips` is the largest. */
  eventChars: 64 * 1024 * 1024,
  messageDepth: 16,
  commandsPerSecond: 100,
  eventsPerSecond: 5000,
  socketsBeforeAuth: 64,
  socketsBeforeAuthPerAddress: 16,
  pairingAttemptsPerMinute: 5,
  pairedPhones: 50,
  idChars: 512,
  nameChars: 120,
  sentenceChars: 400,
  /** Displays, profiles, audio sources or warnings in one `status`. */
  statusEntries: 500,
  clipEntries: 20_000,
  thumbnailChars: 2 * 1024 * 1024,
  framesPerRequest: 16,
  frameWidth: 1280,
  /** How many of the newest clips carry a thumbnail in `clips`. */
  listedThumbnails: 20,
  shortestTrimMs: 1000,
} as const;

export const TIMINGS = {
  statusIntervalMs: 250,
  levelsIntervalMs: 100,
  acknowledgeMs: 3000,
  /** Opening, handshake and auth share this deadline. */
  authMs: 5000,
  pairingMs: 60_000,
  silenceMs: 2000,
} as const;
