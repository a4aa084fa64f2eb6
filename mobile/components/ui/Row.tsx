import { SPACING } from '@sidehill/core/theme';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays out its direct children, such as buttons or metric tiles, side by side at equal widths. */
export function Row({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => isValidElement(child) && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
