import type { Recording } from '@sidehill/core/track';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useSave } from '@/components/ui/useSave';
import { useRequireLocation } from '@/lib/location/hooks';
import { useAccount } from '@/lib/services/hooks';

export function RecorderControls({ recording }: { recording: Recording | null }): ReactNode {
  const { backgroundLocation, recorder } = useAccount();
  const requireLocation = useRequireLocation();
  const saveChange = useSave();

  function startRecording(): void {
    // Recording starts first, so it does not wait for the user to answer a system dialog.
    recorder.startRecording();
    void backgroundLocation.requestPermission();
  }

  /** The recording stays paused until it is saved or discarded, so leaving the form loses nothing. */
  function stopRecording(): void {
    if (recording?.pointCount === 0) {
      saveChange(recorder.discardRecording, 'Nothing was recorded');
    } else {
      recorder.pauseRecording();
      router.navigate('/track/new');
    }
  }

  if (!recording)
    return <Button icon="play" label="Start" onPress={() => requireLocation(startRecording)} />;
  return (
    <Row>
      <Button variant="outlined" icon="stop" label="Stop" onPress={stopRecording} />
      {recording.state === 'paused' ? (
        <Button
          icon="play"
          label="Resume"
          onPress={() => requireLocation(recorder.startRecording)}
        />
      ) : (
        <Button icon="pause" label="Pause" onPress={recorder.pauseRecording} />
      )}
    </Row>
  );
}
