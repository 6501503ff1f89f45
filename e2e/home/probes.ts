// Each probe is installed before the app opens, and returns the way to use it.
import type { Page } from '@playwright/test';

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  memoizedProps: unknown;
  stateNode: unknown;
}

declare global {
  interface Window {
    renders: { commits: number; parts: Set<string> };
    skipAhead(ms: number): void;
  }
}

/** Tells what React has committed since it was last asked, naming each part by its nearest label. */
export async function watchRenders(page: Page) {
  await page.addInitScript(() => {
    window.renders = { commits: 0, parts: new Set() };
    function visit({ child, alternate, memoizedProps, stateNode }: Fiber) {
      if (
        stateNode instanceof Element &&
        memoizedProps !== alternate?.memoizedProps
      ) {
        window.renders.parts.add(
          stateNode.closest('[aria-label]')?.ariaLabel ?? 'page',
        );
      }
      if (child !== alternate?.child) {
        for (let next = child; next; next = next.sibling) {
          visit(next);
        }
      }
    }
    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot(_: number, root: { current: Fiber }) {
          window.renders.commits += 1;
          visit(root.current);
        },
      },
    });
  });

  return () =>
    page.evaluate(() => {
      const { commits, parts } = window.renders;
      window.renders = { commits: 0, parts: new Set() };
      return { commits, parts: [...parts] };
    });
}

/** Lets minutes pass for the app's long timers only, so that the real link stays up meanwhile. */
export async function holdLongTimers(page: Page) {
  await page.addInitScript(() => {
    const { setTimeout: start, clearTimeout: cancel } = window;
    const held = new Map<number, { dueAt: number; run(): void }>();
    let now = 0;
    Object.assign(window, {
      setTimeout(run: () => void, ms = 0, ...rest: unknown[]) {
        if (ms < 30_000) {
          return start(run, ms, ...rest);
        }
        const id = Number(start(() => {}));
        held.set(id, { dueAt: now + ms, run });
        return id;
      },
      clearTimeout: (id: number) => held.delete(id) || cancel(id),
      skipAhead(ms: number) {
        now += ms;
        held.forEach(
          ({ dueAt, run }, id) => dueAt <= now && held.delete(id) && run(),
        );
      },
    });
  });

  return (ms: number) => page.evaluate(by => window.skipAhead(by), ms);
}
