import { formatCoordinates } from '@sidehill/core/coordinates';
import { calculateBearingDeg, calculateDistanceM, type Position } from '@sidehill/core/geodesy';
import { formatCardinalPoint, formatDistance } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useCurrentFix } from '@/lib/location/hooks';
import { useUser } from '@/lib/profile/hooks';

/** The coordinates of `position`, and its distance and direction from the user. */
export function PositionSummary({ position }: { position: Position }): ReactNode {
  const { coordFormat, units } = useUser();
  const fix = useCurrentFix();
  return (
    <View>
      <Text selectable variant="coordinates">
        {formatCoordinates(position, coordFormat)}
      </Text>
      {fix && (
        <Text variant="secondary" color="secondaryText">
          {formatDistance(calculateDistanceM(fix, position), units)}{' '}
          {formatCardinalPoint(calculateBearingDeg(fix, position))} of you
        </Text>
      )}
    </View>
  );
}
