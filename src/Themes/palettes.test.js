import { PALETTES } from './palettes';

const TONES = ['info', 'warning', 'success', 'danger', 'neutral'];

const getLuminance = hexColor => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The WCAG 2 contrast ratio. */
const getContrast = (firstColor, secondColor) => {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', ...TONES].flatMap(key => [
    [key, 'card'],
    [key, 'background'],
  ]),
  ...TONES.map(tone => [tone, `${tone}Surface`]),
  ['onPrimary', 'primary'],
  ['primary', 'infoSurface'],
  ['onHeader', 'header'],
  ['onHeader', 'headerSurface'],
  ['onHeaderMuted', 'header'],
  ['onToast', 'toast'],
];

test('both palettes have the same keys', () => {
  expect(Object.keys(PALETTES.dark)).toEqual(Object.keys(PALETTES.light));
});

describe.each(Object.entries(PALETTES))('the %s palette', (_mode, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast above 5',
    (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThan(5);
    },
  );

  test.each(['card', 'background'])(
    'an input border on %s has a contrast above 3',
    background => {
      expect(
        getContrast(colors.inputBorder, colors[background]),
      ).toBeGreaterThan(3);
    },
  );
});
