import { formatBearing, formatCardinalPoint, formatNumber } from '@sidehill/core/units';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useDisplayedHeading } from '@/lib/heading/useDisplayedHeading';
import { usePreference } from '@/lib/preferences/usePreference';
import { MAX_FONT_SCALES } from '@/lib/theme/typography';
import { CompassDial } from './CompassDial';
import { CompassNotice } from './CompassNotice';
import { HeadingLockNotice } from './HeadingLockNotice';
import { PositionPanel } from './PositionPanel';

const NORTH_LABELS = { true: 'True', magnetic: 'Magnetic' };

export function CompassScreen(): ReactNode {
  return (
    <Screen title="Compass">
      <HeadingPanel />
      <PositionPanel />
    </Screen>
  );
}

function HeadingPanel(): ReactNode {
  const { headingDeg, northReference, declinationDeg, status } = useDisplayedHeading();
  const [preferredReference, setPreferredReference] = usePreference('northReference');
  return (
    <>
      <CompassDial headingDeg={headingDeg}>
        <Text variant="display" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedCell}>
          {headingDeg === null
            ? '–'
            : `${formatBearing(headingDeg)} ${formatCardinalPoint(headingDeg)}`}
        </Text>
        <Text variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
          {headingDeg === null ? 'No heading' : NORTH_LABELS[northReference]}
        </Text>
      </CompassDial>
      <CompassNotice status={status} />
      <HeadingLockNotice />
      <SwitchRow
        label="Correct for declination"
        description={describeDeclination(declinationDeg)}
        value={preferredReference === 'true'}
        onChange={(isOn) => setPreferredReference(isOn ? 'true' : 'magnetic')}
      />
    </>
  );
}

function describeDeclination(declinationDeg: number | null): string {
  if (declinationDeg === null) return 'True north needs a heading and a GPS position';
  return `Declination here is ${formatNumber(Math.abs(declinationDeg), 1)}° ${declinationDeg < 0 ? 'west' : 'east'}`;
}
