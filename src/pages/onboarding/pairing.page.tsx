import { useEffect, type ComponentProps } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Screen } from '@/src/components/layout/screen.component';
import { PairingCode } from '@/src/components/onboarding/pairing-code.component';
import { Button } from '@/src/components/ui/button';
import { EmptyState } from '@/src/components/ui/empty-state';
import { Glass } from '@/src/components/ui/glass';
import { useAnnouncement } from '@/src/libs/useAnnouncement';
import { usePairing, type PairingAttempt } from '@/src/store/usePairing';

const FAILURES: Partial<
  Record<PairingAttempt['stage'], ComponentProps<typeof EmptyState>>
> = {
  declined: {
    icon: 'hand-back-right-outline',
    title: 'Pairing declined',
    hint: 'Nothing was stored on this phone.',
  },
  timedOut: {
    icon: 'timer-sand-complete',
    title: 'Pairing timed out',
    hint: 'Nobody answered on the computer within a minute.',
  },
  unreachable: {
    icon: 'lan-disconnect',
    title: "Couldn't reach the computer",
    hint: 'Check that its companion server is on, and that no firewall or VPN is in the way.',
  },
  lost: {
    icon: 'wifi-alert',
    title: 'Connection lost',
    hint: 'Keep ClipPerch open until the computer has approved.',
  },
  unverified: {
    icon: 'shield-alert-outline',
    title: "Couldn't verify the computer",
    hint: 'Something on this network may be pretending to be it. Nothing was stored.',
  },
  unstored: {
    icon: 'cellphone-remove',
    title: "Couldn't store the pairing",
    hint: "This phone's secure storage refused it.",
  },
};

function useAndroidBack(onBack: () => void) {
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onBack]);
}

export function PairingPage() {
  const attempt = usePairing(state => state.attempt);
  const cancel = usePairing(state => state.cancel);
  const retry = usePairing(state => state.retry);
  const confirmCode = usePairing(state => state.confirmCode);
  const failure = attempt && FAILURES[attempt.stage];
  useAnnouncement(failure?.title);
  useAndroidBack(cancel);

  return (
    <Screen
      title="Pairing"
      onBack={cancel}
      scroll
      className="max-w-[520px] justify-center gap-5 p-6 short:gap-3 short:py-3"
    >
      <Glass>
        {attempt &&
          (failure ? (
            <EmptyState {...failure} hint={attempt.reason ?? failure.hint} />
          ) : (
            <PairingCode attempt={attempt} />
          ))}
      </Glass>
      <View className="gap-3 short:flex-row-reverse">
        {failure && (
          <Button
            label="Retry"
            icon="refresh"
            onPress={retry}
            className="short:grow"
          />
        )}
        {!failure && attempt?.needsConfirmation && (
          <Button
            label="My computer shows this code"
            isDisabled={!attempt.code}
            onPress={confirmCode}
            className="short:grow"
          />
        )}
        <Button
          label="Cancel"
          variant="outline"
          onPress={cancel}
          className="short:grow"
        />
      </View>
    </Screen>
  );
}
