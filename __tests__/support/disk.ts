const stored = value => JSON.stringify({ version: 1, state: value });

/** A phone's storage in format 1, paired with the given computers; the first was used last. */
export function diskWith(...pairings) {
  const disk = { storage: new Map(), secrets: new Map() };
  if (pairings.length > 0) {
    const computers = pairings.map(
      ({ token = 'token', encrypted = false, ...computer }) => {
        disk.secrets.set(
          `clipperch.token.${computer.id}`,
          stored({ token, encrypted }),
        );
        return {
          name: 'Study PC',
          host: '127.0.0.1',
          port: 47800,
          desktopVersion: '2.2.0',
          pairedAt: '2027-01-01T10:00:00.000Z',
          lastConnectedAt: null,
          theme: null,
          matchTheme: true,
          encrypted,
          ...computer,
        };
      },
    );
    disk.storage.set('clipperch.computers', stored({ computers }));
    disk.storage.set(
      'clipperch.settings',
      stored({ lastComputerId: computers[0].id }),
    );
  }
  return disk;
}
