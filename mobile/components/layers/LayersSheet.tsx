import { MAP_OVERLAYS } from '@sidehill/core/mapStyle';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useMapCredits } from '@/lib/mapInfo/useMapCredits';
import { usePreference } from '@/lib/preferences/usePreference';
import { BaseMapPicker } from './BaseMapPicker';
import { LandLegend, LineLegend } from './Legend';

/** Unlike a ModalSheet it leaves the map undimmed, so that each choice shows at once. */
export function LayersSheet(): ReactNode {
  const [overlays, setOverlays] = usePreference('mapOverlays');
  const [styleName] = usePreference('mapStyle');
  const credits = useMapCredits();
  return (
    <View aria-modal style={styles.fill}>
      <Pressable aria-hidden onPress={() => router.back()} style={styles.fill} />
      <Sheet title="Layers" onClose={router.back}>
        <BaseMapPicker />
        <View>
          {MAP_OVERLAYS.map(({ name, label, description }) => (
            <SwitchRow
              key={name}
              label={label}
              description={description}
              value={overlays[name]}
              onChange={(isOn) => setOverlays({ ...overlays, [name]: isOn })}
            />
          ))}
        </View>
        {overlays.land && <LandLegend />}
        {styleName !== 'satellite' && <LineLegend />}
        {!!credits && (
          <Section title="Map data">
            <Text variant="secondary">{credits}</Text>
          </Section>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
