import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { TIMINGS } from '@/protocol/limits';
import { EncryptionChip } from '@/src/components/computers/encryption-chip.component';
import { Spinner } from '@/src/components/ui/spinner';
import { Text } from '@/src/components/ui/text';
import { formatLength } from '@/src/libs/duration';
import { useAnnouncement } from '@/src/libs/useAnnouncement';
import type { PairingAttempt } from '@/src/store/usePairing';

function TimeLeft() {
  const [leftMs, setLeftMs] = useState<number>(TIMINGS.pairingMs);
  useEffect(() => {
    const endsAt = performance.now() + TIMINGS.pairingMs;
    const timer = setInterval(
      () => setLeftMs(Math.max(0, endsAt - performance.now())),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return <Text variant="secondary">Waiting · {formatLength(leftMs)} left</Text>;
}

export function PairingCode({ attempt }: { attempt: PairingAttempt }) {
  const { candidate, code, stage, needsConfirmation } = attempt;
  const spoken = code && `Pairing code ${[...code].join(' ')}`;
  const isApproved = stage === 'approved';
  useAnnouncement(spoken);

  return (
    <View className="items-center gap-4 p-6 short:gap-2 short:p-4">
      <View className="gap-1 self-stretch">
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          className="text-center"
        >
          {isApproved && needsConfirmation
            ? 'Was this the code?'
            : 'Approve on your computer'}
        </Text>
        <Text variant="secondary" className="text-center">
          {needsConfirmation
            ? `This replaces your pairing with ${candidate.name}. Confirm only if you see these digits there.`
            : `Look for this code on ${candidate.name}.`}
        </Text>
      </View>
      <View className="min-h-[84px] items-center justify-center self-stretch rounded-3xl bg-accent-soft short:min-h-16">
        {code ? (
          // The digits are already large, and all six must stay on one line.
          <Text
            role="status"
            aria-label={spoken}
            allowFontScaling={false}
            variant="title"
            className="pl-2 text-[40px] leading-[48px] tracking-[8px]"
          >
            {code}
          </Text>
        ) : (
          <Spinner />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-2 self-stretch">
        {code ? (
          <EncryptionChip encrypted={candidate.encrypted} />
        ) : (
          <Text variant="secondary">Connecting…</Text>
        )}
        {stage === 'waiting' && <TimeLeft />}
      </View>
    </View>
  );
}
