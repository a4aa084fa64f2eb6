import { RADII, SPACING, TOUCH_TARGETS } from '@sidehill/core/theme';
import { type ReactNode, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRequireLocation } from '@/lib/location/hooks';
import { useRequirePro } from '@/lib/profile/hooks';
import { useAccount } from '@/lib/services/hooks';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';
import { type MapTool, useMapTools } from './useMapTools';

export function MapToolbar(): ReactNode {
  const styles = useStyles();
  const tools = useVisibleTools();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {tools.map((tool) => (
        <ToolButton key={tool.label} {...tool} />
      ))}
    </View>
  );
}

/** Returns every tool, or one of two pages on a phone that is too narrow for them all. */
function useVisibleTools(): MapTool[] {
  const tools = useMapTools();
  const { width } = useWindowDimensions();
  const [isFirstPage, setIsFirstPage] = useState(true);
  if (Math.round(width / tools.length) >= TOUCH_TARGETS.field) return tools;

  const firstPageToolCount = Math.floor(width / TOUCH_TARGETS.field) - 1;
  const pageButton: MapTool = {
    label: 'More tools',
    shortLabel: 'More',
    icon: isFirstPage ? 'chevron-forward' : 'chevron-back',
    openTool: () => setIsFirstPage(!isFirstPage),
  };
  return isFirstPage
    ? [...tools.slice(0, firstPageToolCount), pageButton]
    : [...tools.slice(firstPageToolCount), pageButton];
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
      <Text
        variant="smallest"
        color="onMapControl"
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
      >
        {shortLabel}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: colors.mapControl,
  },
  tool: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  blocked: { opacity: 0.48 },
  pressed: { backgroundColor: colors.mapControlBorder },
}));
