import { toLonLat } from '@sidehill/core/geodesy';
import { SPACING } from '@sidehill/core/theme';
import { formatElevation } from '@sidehill/core/units';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { MapCredits } from '@/components/layers/MapCredits';
import { TerrainStatus } from '@/components/terrain/TerrainStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useCurrentFix } from '@/lib/location/hooks';
import { useUnits } from '@/lib/profile/hooks';
import type { TerrainScene } from '@/lib/terrain3d/terrainScene';
import { useTerrainScene } from '@/lib/terrain3d/useTerrainScene';
import { createStylesHook } from '@/lib/theme/useTheme';
import TerrainView from './dom/TerrainView';

const BACK_ACTION = { label: 'Back to the map', onPress: (): void => router.back() };

export function Terrain3dScreen(): ReactNode {
  const query = useTerrainScene();
  const scene = query.data;
  return (
    <Screen title="3D terrain" isScrollable={!scene}>
      {scene === undefined && <TerrainStatus query={query} />}
      {scene === null && (
        <EmptyState
          icon="cube-outline"
          title="No terrain here"
          message="There is no elevation data for this part of the map."
          action={BACK_ACTION}
        />
      )}
      {scene && <SceneView scene={scene} />}
    </Screen>
  );
}

function SceneView({ scene }: { scene: TerrainScene }): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const fix = useCurrentFix();
  const [centerElevationM, setCenterElevationM] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const showFailure = (): void => setHasFailed(true);

  if (hasFailed)
    return (
      <ScrollView>
        <EmptyState
          icon="cube-outline"
          title="3D didn't start"
          message="This phone couldn't draw the terrain. You can still tilt the map with two fingers."
          action={BACK_ACTION}
        />
      </ScrollView>
    );
  return (
    <View style={styles.scene}>
      <TerrainView
        getScene={() => Promise.resolve(scene)}
        position={fix && toLonLat(fix)}
        onIdle={setCenterElevationM}
        onFailure={showFailure}
        // Expo would reload the web view, which Android does not allow once its process has ended.
        dom={{ scrollEnabled: false, style: styles.scene, onRenderProcessGone: showFailure }}
      />
      <View style={styles.captions}>
        <Notice
          message={
            centerElevationM === null
              ? 'Raising the terrain…'
              : `Centre ${formatElevation(centerElevationM, units)} · Two fingers turn and tilt`
          }
        />
        <MapCredits />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scene: { flex: 1, backgroundColor: colors.placeholder },
  captions: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    left: SPACING.md,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
}));
