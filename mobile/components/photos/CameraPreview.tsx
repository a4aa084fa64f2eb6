import { CameraView, type CameraViewProps } from 'expo-camera';
import { type ReactNode, type Ref, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { NightFilter } from './NightFilter';

/** Fills its parent with the back camera, or with a way to retry if the camera did not start. */
export function CameraPreview({
  onMountError,
  ...cameraProps
}: CameraViewProps & { ref?: Ref<CameraView> }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollView>
        <EmptyState
          icon="camera-outline"
          title="The camera didn't start"
          message="Close any other app that is using it."
          action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
        />
      </ScrollView>
    );
  }

  return (
    <View style={styles.fill}>
      <CameraView
        {...cameraProps}
        onMountError={(error) => {
          setHasFailed(true);
          onMountError?.(error);
        }}
        style={styles.fill}
      />
      <NightFilter />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
