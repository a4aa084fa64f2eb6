import { formatElevation, formatLength } from '@sidehill/core/units';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type RecordDetails, RecordDetailsSheet } from '@/components/records/RecordDetailsSheet';
import { confirmAction } from '@/components/ui/confirmAction';
import { useSave } from '@/components/ui/useSave';
import { useUnits } from '@/lib/profile/hooks';
import { generateRecordName } from '@/lib/records/defaults';
import { useAccount } from '@/lib/services/hooks';
import { useRecording } from '@/lib/tracks/useRecording';

export function SaveTrackSheet(): ReactNode {
  const { map, recorder } = useAccount();
  const units = useUnits();
  const saveChange = useSave();
  // Kept in state because saving clears the recording before this sheet has closed.
  const [recording] = useState(useRecording());
  if (!recording) return <Redirect href="/" />;

  function saveTrack(details: RecordDetails): void {
    const { id } = recorder.saveRecording(details);
    map.setMode({ name: 'track', id });
  }

  function confirmDiscard(closeSheet: () => void): void {
    confirmAction({
      title: 'Discard this track?',
      message: "You can't get it back.",
      confirmLabel: 'Discard',
      onConfirm: () => {
        if (saveChange(recorder.discardRecording)) closeSheet();
      },
    });
  }

  const { distanceM, gainM } = recording.accumulator.statistics;
  return (
    <RecordDetailsSheet
      title="Save track"
      subtitle={`${formatLength(distanceM, units)} · ${formatElevation(gainM, units)} gain`}
      initialValues={{ name: generateRecordName('Track', recording.startedAtMs) }}
      onSave={saveTrack}
      successMessage="Track saved"
      removal={{ label: 'Discard', onPress: confirmDiscard }}
    />
  );
}
