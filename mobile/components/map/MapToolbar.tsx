import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRequireLocation } from '@/lib/location/hooks';
import { useRequirePro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { createStylesHook } from '@/lib/theme/useTheme';
import { type MapTool, useMapTools } from './useMapTools';

/** Scrolls sideways on a narrow phone, so that each tool keeps its glove-sized target. */
export function MapToolbar(): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.tools}
    >
      {useMapTools().map((tool) => (
        <ToolButton key={tool.label} {...tool} />
      ))}
    </ScrollView>
  );
}

function ToolButton({
  label,
  shortLabel = label,
  icon,
  needsGps = false,
  proFeature,
  openTool,
}: MapTool): ReactNode {
  const styles = useStyles();
  const requirePro = useRequirePro();
  const requireLocation = useRequireLocation();
  const isBlocked = useStore(
    useAccount().location.store,
    (state) => needsGps && state.permission === 'denied',
  );
  const openWithLocation = (): void => (needsGps ? requireLocation(openTool) : openTool());

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => (proFeature ? requirePro(proFeature, openWithLocation) : openWithLocation())}
      style={({ pressed }) => [styles.tool, isBlocked && styles.blocked, pressed && styles.pressed]}
    >
      <Icon name={icon} size={24} color="onMapControl" />
      <Text variant="smallest" color="onMapControl" maxFontSizeMultiplier={1.2}>
        {shortLabel}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexGrow: 0,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: colors.mapControl,
  },
  tools: { flexGrow: 1 },
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_TARGETS.field,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  blocked: { opacity: 0.48 },
  pressed: { backgroundColor: colors.mapControlBorder },
}));
