import { RADII, SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsTextLarge } from '@/lib/theme/useIsTextLarge';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Short text at the end of the row, such as a distance. */
  detail?: string;
  /** Usually an IconTile. */
  leading?: ReactNode;
  /** A control that replaces the chevron. Screen readers reach it separately from the row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Content below the subtitle, such as a progress bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  detail,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const detailText = !!detail && (
    <Text variant="label" color="secondaryText">
      {detail}
    </Text>
  );
  return (
    <View style={styles.card}>
      <Pressable
        role={onPress && 'button'}
        onPress={onPress}
        style={({ pressed }) => [styles.main, pressed && onPress && styles.pressed]}
      >
        {leading}
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={isTextLarge ? undefined : 2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" color="secondaryText">
              {subtitle}
            </Text>
          )}
          {isTextLarge && detailText}
          {children}
        </View>
        {!isTextLarge && detailText}
        {onPress && !trailing && <Icon name="chevron-forward" size={18} color="tertiaryText" />}
      </Pressable>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
}));
