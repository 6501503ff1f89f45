import { Backdrop } from '@/desktop/page/components/theme/backdrop.component';
import { Icon } from '@/desktop/page/components/ui/icon';
import type { Theme } from '@/protocol/model.type';

export function PhonePreview({ theme, name }: { theme: Theme; name: string }) {
  return (
    <div
      role="img"
      aria-label="Preview of a phone in this theme"
      className="mx-auto w-44 shrink-0 rounded-[28px] bg-[var(--bezel)] p-1.5 shadow-card lg:w-48"
    >
      <Backdrop
        theme={theme}
        className="flex aspect-[9/18] flex-col overflow-hidden rounded-[22px] text-center text-xs font-semibold"
      >
        <div className="on-theme-accent truncate px-4 pb-2 pt-4">{name}</div>
        <div className="flex flex-1 flex-col gap-2.5 p-3">
          <div className="pane grid flex-1 place-items-center rounded-2xl">
            <span className="grid size-20 place-items-center rounded-full border-[7px] border-[var(--theme-accent)] text-lg font-bold">
              100%
            </span>
          </div>
          <div className="on-theme-accent grid place-items-center gap-1 rounded-2xl py-3.5 text-sm font-bold">
            <Icon name="replay" className="size-6" />
            Quick Replay
          </div>
          <div className="grid grid-cols-2 gap-2 text-[10px]">
            <div className="pane rounded-xl py-2">Extended</div>
            <div className="pane rounded-xl py-2">Record</div>
          </div>
        </div>
        <div className="grid grid-cols-4 bg-[var(--pane)] text-[8px] *:py-2">
          <span className="on-theme-accent">Home</span>
          <span>Audio</span>
          <span>Clips</span>
          <span>Settings</span>
        </div>
      </Backdrop>
    </div>
  );
}
