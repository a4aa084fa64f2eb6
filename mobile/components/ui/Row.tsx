import { SPACING } from '@sidehill/core/theme';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '@/lib/theme/useIsTextLarge';

/** Lays out its direct children, such as buttons or metric tiles, side by side at equal widths. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  const cellStyle = useIsTextLarge() ? styles.halfCell : styles.cell;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => isValidElement(child) && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flex: 1 },
  // At most two fit on a line, so a third wraps.
  halfCell: { flexGrow: 1, flexBasis: '40%' },
});
