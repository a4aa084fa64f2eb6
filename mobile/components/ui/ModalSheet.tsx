import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Sheet, type SheetProps } from './Sheet';

/** A Sheet over a dimmed backdrop, as the whole of a route under `(sheets)`. */
export function ModalSheet(
  props: Omit<SheetProps, 'onClose' | 'hasChanges' | 'initialSize'>,
): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView aria-modal behavior="padding" style={styles.backdrop}>
      <Pressable
        aria-hidden
        onPress={() => router.back()}
        style={[styles.dismissArea, { minHeight: insets.top }]}
      />
      <Sheet initialSize="full" onClose={router.back} {...props} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
}));
