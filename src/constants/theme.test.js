import { MD3LightTheme } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme';

const MINIMUM_TEXT_CONTRAST = 4.5;

// The WCAG 2 relative luminance of a `#RRGGBB` colour.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexadecimal) => {
    const channel = parseInt(hexadecimal, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MINIMUM_TEXT_CONTRAST
  );
}

describe.each([
  ['lightTheme', lightTheme],
  ['darkTheme', darkTheme],
])('%s', (_name, { colors, tones, fonts }) => {
  it('defines every colour that Paper reads', () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)));
  });

  it('uses tabular figures', () => {
    expect(fonts.bodyMedium.fontVariant).toEqual(['tabular-nums']);
  });

  it('has 4.5:1 contrast in every opaque tone', () => {
    const colorPairs = Object.values(tones)
      .filter(({ fill }) => fill.startsWith('#'))
      .map(({ text, fill }) => [text, fill]);

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });

  it('has 4.5:1 contrast for text on surfaces and buttons', () => {
    const textColors = [colors.onSurface, colors.onSurfaceVariant, colors.link, colors.error];
    const surfaceColors = [colors.background, colors.surface, colors.surfaceVariant, colors.track];
    const colorPairs = [
      ...textColors.flatMap((text) => surfaceColors.map((surface) => [text, surface])),
      ...colors.heroGradient.map((surface) => [colors.onHero, surface]),
      [colors.primary, colors.surface],
      [colors.onPrimary, colors.primary],
      [colors.onDestructive, colors.destructive],
      [colors.inversePrimary, colors.inverseSurface],
    ];

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });
});
