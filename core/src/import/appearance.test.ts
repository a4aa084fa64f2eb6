import { describe, expect, it } from 'vitest';
import { RECORD_COLOR_STYLES, RECORD_COLORS } from '../records';
import { mapColor } from './colors';
import { mapIcon } from './icons';

describe('mapColor', () => {
  it.each([
    ['rgba(255, 0, 0, 1)', 'red'],
    ['rgba(255,51,0,1)', 'orange'],
    ['rgba(255,255,0,1)', 'yellow'],
    ['rgba(132,212,0,1)', 'lime'],
    ['rgba(0,255,255,1)', 'cyan'],
    ['rgba(8,122,255,1)', 'blue'],
    ['rgba(0,0,0,1)', 'black'],
    ['rgba(255, 255, 255, 1)', 'white'],
    ['Blue', 'blue'],
    ['Magenta', 'pink'],
    ['DarkMagenta', 'purple'],
    ['DarkYellow', 'yellow'],
    ['#FF00FF00', 'green'],
    ['5726C2', 'purple'],
    ['Transparent', null],
    ['constructor', null],
    ['', null],
  ])('maps "%s" to %s', (text, expected) => {
    expect(mapColor(text)).toBe(expected);
  });

  it.each(RECORD_COLORS)('maps the fill of %s to itself', (color) => {
    expect(mapColor(RECORD_COLOR_STYLES[color].fill)).toBe(color);
  });
});

describe('mapIcon', () => {
  it.each([
    ['Tree Stand', 'stand'],
    ['Trail Camera', 'camera'],
    ['Blood Trail', 'blood'],
    ['Trail Head', 'trailhead'],
    ['Waterfowl', 'waterfowl'],
    ['Water Source', 'water'],
    ['Doe', 'deer'],
    ['4x4', 'truck'],
    ['Campground', 'camp'],
    ['parking_lot.png', 'truck'],
    ['Shrub', 'pin'],
    ['', 'pin'],
  ])('maps "%s" to %s', (text, expected) => {
    expect(mapIcon(text)).toBe(expected);
  });
});
