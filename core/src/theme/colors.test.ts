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

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_name, colors) => {
  it.each(TEXT_ON_BACKGROUND)('has WCAG AA contrast for %s on %s', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['screen', 'card'])('has WCAG AA contrast for a text field on %s', (background) => {
    expect(calculateContrastRatio(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(
      3,
    );
  });
});

it.each(Object.entries(THEME_COLORS.night))('draws %s in red or black at night', (_role, color) => {
  const [red, green, blue] = parseChannels(color);

  expect(Math.max(green, blue)).toBeLessThanOrEqual(0.3 * red);
});
