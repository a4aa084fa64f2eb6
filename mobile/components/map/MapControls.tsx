import { RADII, SPACING } from '@sidehill/core/theme';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QuickMarkButton } from '@/components/markers/QuickMarkButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRequireFix } from '@/lib/location/hooks';
import { useMapState } from '@/lib/map/hooks';
import { useRequirePro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { createStylesHook } from '@/lib/theme/useTheme';
import { MapButton } from './MapButton';

/** The buttons along the right edge. */
export function MapControls({ isSheetOpen }: { isSheetOpen: boolean }): ReactNode {
  const { map } = useAccount();
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.group}>
        {!isSheetOpen && (
          <MapButton
            icon="search-outline"
            label="Search"
            isGrouped
            onPress={() => router.navigate('/search')}
          />
        )}
        <MapButton
          icon="layers-outline"
          label="Map style and layers"
          isGrouped
          onPress={() => router.navigate('/layers')}
        />
        {!isSheetOpen && <Terrain3dButton />}
        {!isSheetOpen && (
          <MapButton
            icon="star-outline"
            label="Save this view as a favourite"
            isGrouped
            onPress={() => map.setMode({ name: 'nameFavorite' })}
          />
        )}
        <NorthButton />
      </View>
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
      isGrouped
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
      label="Centre on me"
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
    <MapButton label="Flatten and face north" isGrouped onPress={map.resetOrientation}>
      <View style={{ transform: [{ rotate: `${-bearingDeg}deg` }] }}>
        <Icon name="arrow-up-circle-outline" size={28} color="onMapControl" />
      </View>
    </MapButton>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { gap: SPACING.sm, pointerEvents: 'box-none' },
  group: {
    marginBottom: 'auto',
    overflow: 'hidden',
    borderRadius: RADII.md,
    outlineWidth: 1,
    outlineColor: colors.mapControlBorder,
  },
}));
