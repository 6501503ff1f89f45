function isAtLeast(version: string, major: number, minor: number): boolean {
  const [ownMajor = 0, ownMinor = 0] = (version.match(/\d+/g) ?? []).map(
    Number,
  );
  return ownMajor > major || (ownMajor === major && ownMinor >= minor);
}

export const isSupportedDesktop = (version: string) => isAtLeast(version, 2, 0);
export const sharesTheme = (version: string) => isAtLeast(version, 2, 2);
