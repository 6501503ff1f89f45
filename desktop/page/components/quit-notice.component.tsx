import { IconTile } from '@/desktop/page/components/ui/icon';

export function QuitNotice() {
  return (
    <div
      role="alert"
      className="mx-auto mt-[12vh] max-w-md rounded-card bg-surface p-8 text-center shadow-card"
    >
      <IconTile
        name="power"
        tone="muted"
        className="mx-auto size-16 rounded-card"
      />
      <h2 className="mt-4 text-xl font-bold">The companion has quit</h2>
      <p className="mt-2 text-muted">
        Phones can't save clips until it runs again. Start it with{' '}
        <code className="whitespace-nowrap rounded-lg bg-well px-1.5 py-0.5 font-sans font-semibold text-ink">
          npm run desktop
        </code>{' '}
        and this page comes back by itself.
      </p>
    </div>
  );
}
