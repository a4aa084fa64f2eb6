import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { usePreference } from '@/lib/preferences/usePreference';
import { useAccount } from '@/lib/services/hooks';
import { useRecording } from '@/lib/tracks/useRecording';
import { RecorderControls } from './RecorderControls';
import { RecordingFigures } from './RecordingFigures';
import { RecordingWarnings } from './RecordingWarnings';

const TITLES = { recording: 'Recording track', paused: 'Track paused' };

/** Closing the sheet leaves the recording running. */
export function RecorderSheet(): ReactNode {
  const { map } = useAccount();
  const recording = useRecording();
  const [isBatterySaverOn, setIsBatterySaverOn] = usePreference('isBatterySaverOn');
  return (
    <Sheet
      title={recording ? TITLES[recording.state] : 'Track'}
      onClose={map.closeMode}
      footer={<RecorderControls recording={recording} />}
    >
      {recording ? (
        <>
          <RecordingWarnings />
          <RecordingFigures recording={recording} />
        </>
      ) : (
        <Text color="secondaryText">
          Sidehill uses your location to record your route, also with the screen off or the app
          closed. Allow location "Always" when your phone asks.
        </Text>
      )}
      <SwitchRow
        label="Battery saver"
        description="Checks your position less often"
        value={isBatterySaverOn}
        onChange={setIsBatterySaverOn}
      />
    </Sheet>
  );
}
