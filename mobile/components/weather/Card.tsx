import { RADII, SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/lib/theme/useTheme';

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
}));
