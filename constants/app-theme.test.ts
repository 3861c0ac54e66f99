import { getTheme } from './app-theme';
import { CATEGORY_IDS } from './categories';

const MIN_TEXT_CONTRAST = 4.5;

const parseColor = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Paints each color over the ones before it. */
function blendLayers(layers) {
  return layers
    .map(parseColor)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(layers) {
  const luminances = [layers, layers.slice(0, -1)].map((stack) => getLuminance(blendLayers(stack)) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

/** Each entry lists the layers of a text, from the surface up. */
function listTextLayers({ colors, gradient }) {
  const surfaces = [colors.background, colors.card, colors.field];
  const textColors = [
    colors.text,
    colors.secondaryText,
    colors.accent,
    colors.success,
    colors.warning,
    colors.error,
  ];
  return [
    ...surfaces.flatMap((surface) => textColors.map((text) => [surface, text])),
    ...[colors.card, colors.field].map((surface) => [surface, colors.accentTint, colors.accent]),
    ...gradient.flatMap((end) => [
      [end, colors.onGradient],
      [end, colors.gradientControl, colors.onGradient],
    ]),
    [colors.accent, colors.onAccent],
    [colors.error, colors.onAccent],
    [colors.onGradient, colors.deepAccent],
  ];
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  it.each(CATEGORY_IDS)('has a text contrast of at least 4.5 with the %s accent', (accentId) => {
    const textLayers = listTextLayers(getTheme({ scheme, accentId, typefaceId: 'system' }));
    expect(textLayers.filter((layers) => getContrast(layers) < MIN_TEXT_CONTRAST)).toEqual([]);
  });
});
