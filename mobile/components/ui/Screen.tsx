import { SPACING } from '@sidehill/core/theme';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/lib/theme/useTheme';
import { IconButton } from './IconButton';
import { Title } from './Title';

/** Between the caret and the keyboard. It fits the field's error and the footer. */
const CARET_MARGIN = 130;

interface ScreenProps {
  title: string;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** Pass false if `children` scroll themselves or fill the screen. They then get no margins. */
  isScrollable?: boolean;
  /** Defaults to closing the route. */
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Fixed below the body, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a full screen: safe areas, title, and a body that scrolls clear of the keyboard. */
export function Screen({
  title,
  isTab = false,
  isScrollable = true,
  onBack = router.back,
  headerAction,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        <View style={styles.title}>
          <Title text={title} />
        </View>
        {headerAction}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={CARET_MARGIN}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  tabHeader: { paddingLeft: SPACING.lg },
  title: { flex: 1, paddingRight: SPACING.md },
  body: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.screen,
  },
}));
