import { SPACING } from '@sidehill/core/theme';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** A list's title, beside the button that opens the comparison. */
export function CompareStandsHeader({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="secondaryText">
        {title}
      </Text>
      <Button
        variant="text"
        icon="grid-outline"
        label="Compare stands"
        onPress={() => router.navigate('/stands')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.md,
    marginRight: -SPACING.md,
  },
});
