import { RADII } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/lib/theme/useTheme';
import { Icon, type IconName } from './Icon';

export function IconTile({ name, size = 36 }: { name: IconName; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color="accentText" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    backgroundColor: colors.accentTint,
  },
}));
