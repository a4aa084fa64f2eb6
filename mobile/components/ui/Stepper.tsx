import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="strong">{label}</Text>
        {!!description && (
          <Text variant="secondary" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      <IconButton
        icon="remove-circle-outline"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <Text variant="heading" aria-label={`${label}: ${value}`} style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add-circle-outline"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  value: { minWidth: 24, textAlign: 'center' },
});
