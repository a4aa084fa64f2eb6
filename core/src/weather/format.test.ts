import { expect, it } from 'vitest';
import { getTimestamp, START_MS } from './__tests__/fixtures';
import {
  formatAge,
  formatPrecipitation,
  formatPressure,
  formatTemperature,
  formatWind,
} from './format';

it('labels wind with the direction that it blows from', () => {
  expect(formatWind({ windDeg: 270, windKph: 16.1 }, 'imperial')).toBe('W 10 mph');
});

it.each([
  { formatValue: formatTemperature, value: -10, imperial: '14°', metric: '-10°' },
  { formatValue: formatPressure, value: 1013.25, imperial: '29.92 inHg', metric: '1013 mb' },
  { formatValue: formatPrecipitation, value: 12.7, imperial: '0.50 in', metric: '12.7 mm' },
  { formatValue: formatTemperature, value: null, imperial: '–', metric: '–' },
])('formats $value as $imperial or $metric', ({ formatValue, value, imperial, metric }) => {
  expect(formatValue(value, 'imperial')).toBe(imperial);
  expect(formatValue(value, 'metric')).toBe(metric);
});

it.each([
  [0.9, 'just now'],
  [20, '20 min ago'],
  [60, '1 h ago'],
  [5 * 24 * 60, '5 days ago'],
])('formats an age of %d minutes as "%s"', (ageMinutes, expectedText) => {
  expect(formatAge(getTimestamp(0), START_MS + ageMinutes * 60_000)).toBe(expectedText);
});
