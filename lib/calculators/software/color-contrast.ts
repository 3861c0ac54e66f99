import { Decimal } from '@/lib/numbers/decimal';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createNumberOutput, createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { acceptValue, defineTextInput, rejectValue, type ParseResult } from '../inputs';
import type { ContrastPreviewDiagram } from './diagrams';

/** Red, green, blue and alpha are whole numbers from 0 to 255. */
type Color = { channels: number[]; alpha: number };

const MAX_CHANNEL = 255;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const FLARE_LUMINANCE = 0.05;
const HEXADECIMAL_PATTERN = /^#?([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i;
const RGB_PATTERN = /^rgb ?\( ?(\d{1,3})(?: ?, ?| )(\d{1,3})(?: ?, ?| )(\d{1,3}) ?\)$/i;

function parseColor(typedText: string): ParseResult<Color> {
  const text = normalizeCharacters(typedText);
  const digits = HEXADECIMAL_PATTERN.exec(text)?.[1];
  if (digits !== undefined) {
    const pairs = (digits.length <= 4 ? digits.replace(/./g, '$&$&') : digits).match(/../g) ?? [];
    const [red, green, blue, alpha = MAX_CHANNEL] = pairs.map((pair) => parseInt(pair, 16));
    return acceptValue({ channels: [red, green, blue], alpha });
  }
  const channels = RGB_PATTERN.exec(text)?.slice(1).map(Number);
  if (!channels) return rejectValue('invalidColor');
  return channels.every((channel) => channel <= MAX_CHANNEL)
    ? acceptValue({ channels, alpha: MAX_CHANNEL })
    : rejectValue('channelRange');
}

function blendChannels({ channels, alpha }: Color, backgroundChannels: number[]): number[] {
  return channels.map((channel, index) =>
    Math.round((alpha * channel + (MAX_CHANNEL - alpha) * backgroundChannels[index]) / MAX_CHANNEL),
  );
}

function linearizeChannel(channel: number): number {
  const intensity = channel / MAX_CHANNEL;
  return intensity <= 0.04045 ? intensity / 12.92 : ((intensity + 0.055) / 1.055) ** 2.4;
}

/** The sum is decimal, so that white is exactly 1. */
function calculateLuminance(channels: number[]): Decimal {
  return Decimal.sum(
    ...channels.map((channel, index) => Decimal.mul(linearizeChannel(channel), LUMINANCE_WEIGHTS[index])),
  );
}

function calculateContrastRatio(luminances: Decimal[]): Decimal {
  const [lighter, darker] = [Decimal.max(...luminances), Decimal.min(...luminances)];
  return lighter.plus(FLARE_LUMINANCE).dividedBy(darker.plus(FLARE_LUMINANCE));
}

function getLevels(ratio: Decimal): ContrastPreviewDiagram['levels'] {
  const getTextLevel = (aaRatio: number, aaaRatio: number): 'fail' | 'aa' | 'aaa' => {
    if (ratio.gte(aaaRatio)) return 'aaa';
    return ratio.gte(aaRatio) ? 'aa' : 'fail';
  };
  return {
    normalTextLevel: getTextLevel(4.5, 7),
    largeTextLevel: getTextLevel(3, 4.5),
    nonTextLevel: ratio.gte(3) ? 'aa' : 'fail',
  };
}

function formatCssColor(channels: number[]): string {
  return `rgb(${channels.join(', ')})`;
}

export const colorContrast = defineCalculator({
  inputs: {
    foregroundColor: defineTextInput({ keyboard: 'code', example: '#767676', parseText: parseColor }),
    backgroundColor: defineTextInput({ keyboard: 'code', example: '#FFFFFF', parseText: parseColor }),
  },
  compute({ foregroundColor, backgroundColor }) {
    if (backgroundColor.alpha < MAX_CHANNEL)
      return createFieldError('backgroundColor', 'translucentBackground');

    const blendedChannels = blendChannels(foregroundColor, backgroundColor.channels);
    const foregroundLuminance = calculateLuminance(blendedChannels);
    const backgroundLuminance = calculateLuminance(backgroundColor.channels);
    const ratio = calculateContrastRatio([foregroundLuminance, backgroundLuminance]);
    const levels = getLevels(ratio);
    // Rounding down keeps a failing 4.499 from reading as 4.50.
    const ratioOutput = createNumberOutput(ratio.toDecimalPlaces(2, Decimal.ROUND_DOWN), {
      maxFractionDigits: 2,
    });
    const summary = createMessage(`summaries.${levels.normalTextLevel}`);

    return {
      primaryKey: 'contrastRatio',
      outputs: {
        contrastRatio: { ...ratioOutput, display: createTextList([ratioOutput, createTextOutput('1')], ':') },
        normalTextLevel: createVerdictOutput(levels.normalTextLevel),
        largeTextLevel: createVerdictOutput(levels.largeTextLevel),
        nonTextLevel: createVerdictOutput(levels.nonTextLevel),
        foregroundLuminance: createNumberOutput(foregroundLuminance, { fractionDigits: 4 }),
        backgroundLuminance: createNumberOutput(backgroundLuminance, { fractionDigits: 4 }),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['foregroundLuminance', 'backgroundLuminance'],
      getVisuals: () => [
        {
          type: 'contrastPreview',
          foregroundColor: formatCssColor(blendedChannels),
          backgroundColor: formatCssColor(backgroundColor.channels),
          levels,
        },
      ],
    };
  },
});
