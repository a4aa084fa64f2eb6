import { SPACING } from '@sidehill/core/theme';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuickMarkButton } from '@/components/markers/QuickMarkButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRequireFix } from '@/lib/location/hooks';
import { useMapState } from '@/lib/map/hooks';
import { useRequirePro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { MapButton } from './MapButton';

/** The buttons along the right edge. */
export function MapControls(): ReactNode {
  const { map } = useAccount();
  const isSheetOpen = useMapState(({ mode }) => mode !== null);
  return (
    <View style={styles.column}>
      <MapButton
        icon="layers-outline"
        label="Map style and layers"
        onPress={() => router.navigate('/layers')}
      />
      {!isSheetOpen && <Terrain3dButton />}
      {!isSheetOpen && (
        <MapButton
          icon="star-outline"
          label="Save this view as a favourite"
          onPress={() => map.setMode({ name: 'nameFavorite' })}
        />
      )}
      <NorthButton />
      <View style={styles.spacer} />
      <LocateButton />
      {!isSheetOpen && <QuickMarkButton />}
    </View>
  );
}

function Terrain3dButton(): ReactNode {
  const requirePro = useRequirePro();
  return (
    <MapButton
      label="3D terrain"
      onPress={() => requirePro('terrain3d', () => router.navigate('/terrain-3d'))}
    >
      <Text variant="heading" color="onMapControl" allowFontScaling={false}>
        3D
      </Text>
    </MapButton>
  );
}

function LocateButton(): ReactNode {
  const { map } = useAccount();
  const requireFix = useRequireFix();
  const isFollowing = useMapState((state) => state.isFollowing);
  return (
    <MapButton
      icon="locate-outline"
      label="Center on me"
      isActive={isFollowing}
      onPress={() => requireFix(map.followPosition)}
    />
  );
}

function NorthButton(): ReactNode {
  const { map } = useAccount();
  const bearingDeg = useMapState(({ view }) => Math.round(view.bearing) % 360);
  const isTilted = useMapState(({ view }) => view.pitch > 0);

  if (bearingDeg === 0 && !isTilted) return null;
  return (
    <MapButton label="Flatten and face north" onPress={map.resetOrientation}>
      <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
        <Icon name="arrow-up-circle-outline" size={28} color="onMapControl" />
      </View>
    </MapButton>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm, pointerEvents: 'box-none' },
  spacer: { flex: 1, marginTop: -SPACING.sm, pointerEvents: 'none' },
});
