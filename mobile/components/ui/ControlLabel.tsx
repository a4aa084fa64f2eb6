import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

export interface ControlLabelProps {
  label: string;
  description?: string;
}

/** The text beside a control. It fills the rest of the row. */
export function ControlLabel({ label, description }: ControlLabelProps): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="strong">{label}</Text>
      {!!description && (
        <Text variant="secondary" color="secondaryText">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
