import { describe, expect, it } from 'vitest';
import { THEME_COLORS } from '.';

const TEXT_ON_BACKGROUND = [
  ...['text', 'secondaryText', 'tertiaryText', 'accentText', 'errorText', 'warningText'].flatMap(
    (text) => ['screen', 'card', 'raisedCard', 'subdued'].map((background) => [text, background]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'accentPressed'],
  ['accentText', 'accentTint'],
  ['warningText', 'warningBackground'],
  ['errorText', 'errorBackground'],
  ['onMapControl', 'mapControl'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_name, colors) => {
  it.each(TEXT_ON_BACKGROUND)('has WCAG AA contrast for %s on %s', (text, background) => {
    const luminances = [colors[text], colors[background]].map(calculateLuminance);

    const contrastRatio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrastRatio).toBeGreaterThanOrEqual(4.5);
  });
});
