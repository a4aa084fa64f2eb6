import { RADII, SPACING } from '@sidehill/core/theme';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMapState } from '@/lib/map/hooks';
import { useRequirePro } from '@/lib/profile/hooks';
import type { ProFeature } from '@sidehill/core/account';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { createStylesHook } from '@/lib/theme/useTheme';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  proFeature?: ProFeature;
}

const TABS: Tab[] = [
  { routeName: 'index', label: 'Map', icon: 'map-outline' },
  { routeName: 'saved', label: 'Saved', icon: 'bookmark-outline' },
  { routeName: 'weather', label: 'Weather', icon: 'partly-sunny-outline' },
  {
    routeName: 'offline',
    label: 'Offline',
    icon: 'cloud-download-outline',
    proFeature: 'offlineAreas',
  },
  { routeName: 'account', label: 'Account', icon: 'person-outline' },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requirePro = useRequirePro();
  const isSheetOpen = useMapState(({ mode }) => mode !== null);
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab({ routeName, proFeature }: Tab): void {
    if (proFeature) requirePro(proFeature, () => navigation.navigate(routeName));
    else navigation.navigate(routeName);
  }

  if (isSheetOpen && activeRouteName === 'index') return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => {
        const isActive = tab.routeName === activeRouteName;
        const color = isActive ? 'accentText' : 'secondaryText';
        return (
          <Pressable
            key={tab.routeName}
            role="tab"
            aria-selected={isActive}
            onPress={() => selectTab(tab)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <Icon name={tab.icon} color={color} />
            <Text
              variant="smallest"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}
            >
              {tab.label}
            </Text>
            <View style={[styles.underline, isActive && styles.activeUnderline]} />
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  underline: { width: 18, height: 3, borderRadius: RADII.pill },
  activeUnderline: { backgroundColor: colors.accentText },
}));
