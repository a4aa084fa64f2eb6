import { SPACING } from '@sidehill/core/theme';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/lib/services/hooks';
import { createStylesHook } from '@/lib/theme/useTheme';

interface FailureScreenProps {
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ message, onRetry }: FailureScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

/** Replaces the screens after one throws. Services live outside React, so they keep running. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const services = useServices();

  function reopenScreens(): void {
    // The open tool may be what threw, and it would throw again.
    services.store.getState().account?.map.closeMode();
    void retry();
  }

  return (
    <FailureScreen
      message="Everything you saved is safe, and a track you are recording is still running."
      onRetry={reopenScreens}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.screen },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl },
}));
