import type { Position } from '@sidehill/core/geodesy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MapButton } from '@/components/map/MapButton';
import { Text } from '@/components/ui/Text';
import { useSave } from '@/components/ui/useSave';
import { useRequireFix } from '@/lib/location/hooks';
import { createMarkerFields } from '@/lib/records/defaults';
import { useAccount } from '@/lib/services/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';

/** Saves a marker at the current position in one tap. */
export function QuickMarkButton(): ReactNode {
  const { adapters, records } = useAccount();
  const requireFix = useRequireFix();
  const saveChange = useSave();

  function saveMarker(position: Position): void {
    const fields = createMarkerFields(position, adapters.clock.getNowMs());
    saveChange(() => records.createRecord('marker', fields), `Saved "${fields.name}"`);
  }

  return (
    <MapButton
      icon="flag-outline"
      label="Mark my position"
      onPress={() => requireFix(saveMarker)}
      style={styles.button}
    >
      <Text
        variant="smallest"
        color="onMapControl"
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
      >
        Mark
      </Text>
    </MapButton>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'column', gap: 0 },
});
