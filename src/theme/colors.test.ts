import { alertColors } from './alertColors';
import { type ColorName, darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const textPairs: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['onPrimary', 'primary'],
  ['onEmergency', 'emergency'],
  ['onInverseSurface', 'inverseSurface'],
  ['emergency', 'emergencyTint'],
  ['caution', 'cautionTint'],
  ['info', 'infoTint'],
  ['success', 'successTint'],
  ['neutral', 'neutralTint'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel =
      parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      luminance +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(textPairs)(
    'gives %s on %s a contrast of 4.5',
    (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

it.each(Object.entries(alertColors))(
  'gives the text of level %s a contrast of 4.5',
  (_level, { foreground, background }) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
