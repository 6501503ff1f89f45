const MOST_IN_FLIGHT = 2;

/** Loads what is in view, a few at a time and each at most once. */
export function createThumbnailQueue(load: (id: string) => Promise<void>) {
  const tried = new Set<string>();
  let inView: string[] = [];
  let inFlight = 0;

  function advance() {
    const untried = inView.filter(id => !tried.has(id));
    for (const id of untried.slice(0, MOST_IN_FLIGHT - inFlight)) {
      tried.add(id);
      inFlight += 1;
      void load(id).finally(() => {
        inFlight -= 1;
        advance();
      });
    }
  }

  return {
    /** Whatever was waiting and is not named here is dropped. */
    show(ids: string[]) {
      inView = ids;
      advance();
    },
  };
}
