import { RADII, SPACING } from '@sidehill/core/theme';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';
import { confirmDiscard } from './confirmAction';
import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import { calculateSheetMaxHeight, type SheetSize } from './sheetSize';
import { Text } from './Text';
import { Title } from './Title';
import { useBackButton } from './useBackButton';

const MIN_DRAG_DISTANCE = 24;
const SIZE_AFTER_DRAG_UP = { collapsed: 'half', half: 'full', full: 'full' } as const;
const SIZE_AFTER_DRAG_DOWN = { collapsed: 'collapsed', half: 'collapsed', full: 'half' } as const;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  leading?: ReactNode;
  /** Called by the close button and by Android's back button. */
  onClose: () => void;
  /** If true, `onClose` is called only after the user confirms. */
  hasChanges?: boolean;
  /** Fixed below the scrolling body, and visible at every size. */
  footer?: ReactNode;
  initialSize?: SheetSize;
  children?: ReactNode;
}

/**
 * A bottom sheet as tall as its content, up to a limit that dragging the header changes. It takes
 * part in layout instead of floating, so it covers none of the map's controls.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  hasChanges = false,
  footer,
  initialSize = 'half',
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [size, setSize] = useState(initialSize);
  const requestClose = hasChanges ? () => confirmDiscard(onClose) : onClose;
  useBackButton(requestClose);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationY }) =>
      setSize(translationY < 0 ? SIZE_AFTER_DRAG_UP[size] : SIZE_AFTER_DRAG_DOWN[size]),
    );

  const maxHeight = calculateSheetMaxHeight(size, windowHeight);
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      style={[styles.sheet, { maxHeight, paddingBottom }]}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          <View style={styles.handle} />
          <View style={styles.header}>
            {leading}
            <View style={styles.titles}>
              <Title text={title} />
              {!!subtitle && (
                <Text
                  variant="secondary"
                  color="secondaryText"
                  maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
                >
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label="Close" onPress={requestClose} />
          </View>
        </View>
      </GestureDetector>
      <SheetBody isHidden={size === 'collapsed'}>{children}</SheetBody>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    flexShrink: 1,
    outlineWidth: 1,
    outlineColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 42,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.strongBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sheet,
    paddingRight: SPACING.sm,
  },
  titles: { flex: 1 },
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingHorizontal: SPACING.sheet },
}));
