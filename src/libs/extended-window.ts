export const EXTENDED_CHOICES_MINUTES: readonly number[] = [2, 5, 10, 15];

/** The longest window, in whole minutes, that a computer can save. */
export const longestMinutes = (maxExtendedSec: number) =>
  Math.floor(maxExtendedSec / 60);

export const allowedChoices = (longest: number) =>
  EXTENDED_CHOICES_MINUTES.filter(minutes => minutes <= longest);
