import { RADII, SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Text } from './Text';

/** Draws the toasts that `useToast().show(message)` requests. Type `danger` reports a failure. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library applies the safe area on iOS only.
  const offsetTop = SPACING.sm + (Platform.OS === 'ios' ? 0 : insets.top);
  return (
    <ToastProvider
      placement="top"
      offsetTop={offsetTop}
      duration={3500}
      renderToast={({ message, type }) => (
        <View
          accessible
          role="alert"
          aria-live="polite"
          style={[styles.toast, type === 'danger' && styles.danger]}
        >
          <Text variant="strong" color={type === 'danger' ? 'errorText' : 'text'}>
            {message}
          </Text>
        </View>
      )}
    >
      {children}
    </ToastProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.md,
    backgroundColor: colors.raisedCard,
  },
  danger: { borderColor: colors.errorBorder, backgroundColor: colors.errorBackground },
}));
