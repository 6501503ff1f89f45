/** Whether merging `change` into `state` would alter it. */
export const changesAnything = <State extends object>(
  state: State,
  change: Partial<State>,
) =>
  (Object.keys(change) as (keyof State)[]).some(
    key => change[key] !== state[key],
  );
