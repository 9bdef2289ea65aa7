import { themes, toneColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const { imageOverlay, ...opaqueTones } = toneColors;

const colorPairs = [
  ...Object.values(opaqueTones).map(({ foreground, background }) => [foreground, background]),
  ...['text', 'textSecondary', 'primary', 'route', 'danger', 'warning', 'success'].flatMap(
    (foreground) =>
      ['background', 'surface', 'surfaceMuted'].map((background) => [foreground, background]),
  ),
  ['text', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onBrand', 'brand'],
];

test.each(['light', 'dark'])(
  'the %s theme has no text pair below the minimum contrast',
  (scheme) => {
    const { colors } = themes[scheme];

    const weakPairs = colorPairs.filter(
      ([foreground, background]) =>
        computeContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(weakPairs).toEqual([]);
  },
);
