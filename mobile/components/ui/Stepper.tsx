import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ControlLabel, type ControlLabelProps } from './ControlLabel';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps extends ControlLabelProps {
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
      <ControlLabel label={label} description={description} />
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
  value: { minWidth: 24, textAlign: 'center' },
});
