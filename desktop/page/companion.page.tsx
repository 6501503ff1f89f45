import { Checklist } from '@/desktop/page/components/checklist.component';
import { ThisComputer } from '@/desktop/page/components/this-computer.component';
import { PairedPhones } from '@/desktop/page/components/paired-phones.component';
import { PairingDialog } from '@/desktop/page/components/pairing-dialog.component';
import { QuitNotice } from '@/desktop/page/components/quit-notice.component';
import { ReplayLengths } from '@/desktop/page/components/replay-lengths.component';
import { SetUpOffer } from '@/desktop/page/components/set-up-offer.component';
import { ThemeEditor } from '@/desktop/page/components/theme/theme-editor.component';
import { useLiveState } from '@/desktop/page/hooks/useLiveState';

export function CompanionPage() {
  const { state, hasQuit } = useLiveState();

  return (
    <>
      <header className="flex h-14 items-center justify-center gap-2.5 bg-accent text-on-accent">
        <span className="logo size-8" />
        <h1 className="text-lg font-bold">
          ClipPerch <span className="font-normal">companion</span>
        </h1>
      </header>
      <main className="mx-auto max-w-[68rem] px-4 pb-10 pt-6 sm:px-6 lg:pt-8">
        {hasQuit && <QuitNotice />}
        {state && (
          // Hidden rather than removed, so that typed text outlasts a restart.
          <div hidden={hasQuit} className="space-y-7">
            <SetUpOffer items={state.checklist} settings={state.settings} />
            <div className="gap-7 space-y-7 *:break-inside-avoid lg:columns-2">
              <ThisComputer {...state} />
              <PairedPhones {...state} />
              <ReplayLengths settings={state.settings} />
              <Checklist items={state.checklist} />
            </div>
            <ThemeEditor theme={state.theme} name={state.settings.name} />
            <p className="text-center text-sm text-muted">
              Local network only, no data collected.
            </p>
          </div>
        )}
        {state?.prompt && !hasQuit && (
          <PairingDialog key={state.prompt.id} prompt={state.prompt} />
        )}
      </main>
    </>
  );
}
