import {
  calculateMoonPhase,
  calculateMoonTimes,
  calculateShootingLight,
  calculateSunTimes,
} from '@sidehill/core/daylight';
import type { Position } from '@sidehill/core/geodesy';
import { formatPercent, MISSING_VALUE_TEXT } from '@sidehill/core/weather';
import type { RoundingMethod } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { MetricTile } from '@/components/ui/MetricTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useShootingLightOffsets } from '@/lib/weather/hooks';
import { Card } from './Card';

const DAY_LABELS = { today: 'Today', tomorrow: 'Tomorrow' };

/** Computed on the phone, so it needs neither a signal nor a forecast. */
export function SunAndMoon({ position, nowMs }: { position: Position; nowMs: number }): ReactNode {
  const offsets = useShootingLightOffsets();
  const [dayName, setDayName] = useState<keyof typeof DAY_LABELS>('today');
  const dayStart = addDays(startOfDay(nowMs), dayName === 'today' ? 0 : 1);
  const day = { startMs: dayStart.getTime(), endMs: addDays(dayStart, 1).getTime() };
  const noonMs = (day.startMs + day.endMs) / 2;

  const sun = calculateSunTimes(position, noonMs);
  const shootingLight = calculateShootingLight(sun, offsets);
  const moon = calculateMoonTimes(position, day);
  const phase = calculateMoonPhase(noonMs);
  return (
    <Section title="Sun and moon">
      <Card>
        <SegmentedControl
          label="Day"
          options={DAY_LABELS}
          value={dayName}
          onChange={(value) => setDayName(value)}
        />
        {sun.sunriseMs === null && sun.sunsetMs === null && (
          <Notice
            message={sun.isPolarNight ? 'The sun stays down all day.' : 'The sun stays up all day.'}
          />
        )}
        <Row>
          {/* Rounding inward never shows a minute outside legal light. */}
          <MetricTile
            label="First shooting light"
            value={formatTime(shootingLight && shootingLight.startMs, 'ceil')}
          />
          <MetricTile
            label="Last shooting light"
            value={formatTime(shootingLight && shootingLight.endMs, 'floor')}
          />
        </Row>
        <Row>
          <MetricTile label="Sunrise" value={formatTime(sun.sunriseMs, 'ceil')} />
          <MetricTile label="Sunset" value={formatTime(sun.sunsetMs, 'floor')} />
        </Row>
        <Row>
          <MetricTile label="Moonrise" value={formatTime(moon.moonriseMs, 'round')} />
          <MetricTile label="Moonset" value={formatTime(moon.moonsetMs, 'round')} />
        </Row>
        <MetricTile
          label="Moon"
          value={`${phase.name}, ${formatPercent(phase.illuminatedFraction * 100)} lit`}
        />
        <Button
          variant="text"
          label="Adjust shooting light"
          onPress={() => router.navigate('/shooting-light')}
        />
      </Card>
    </Section>
  );
}

function formatTime(timeMs: number | null, roundingMethod: RoundingMethod): string {
  if (timeMs === null) return MISSING_VALUE_TEXT;
  return format(roundToNearestMinutes(timeMs, { roundingMethod }), 'h:mm a');
}
