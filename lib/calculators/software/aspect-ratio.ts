import Fraction from 'fraction.js';
import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type Message, type TextOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createNumberOutput, createTextOutput } from '@/lib/text/outputs';
import { createNote, defineCalculator } from '../define-calculator';
import { defineIntegerInput, defineOptionalInput } from '../inputs';
import type { PixelSize } from './diagrams';

type CommonRatioMatch = { text: TextOutput; isExact: boolean };

/** Long side first. "21:9" monitors are really 64:27. */
const COMMON_RATIOS = {
  '1:1': '1',
  '5:4': '5/4',
  '4:3': '4/3',
  '3:2': '3/2',
  '16:10': '16/10',
  '5:3': '5/3',
  '16:9': '16/9',
  '2:1': '2',
  '19.5:9': '39/18',
  '20:9': '20/9',
  '21:9': '64/27',
  '32:9': '32/9',
};
const MAX_DEVIATION = '3/100';
const SIDE_OPTIONS = { min: 1, max: 1e6, unitLabel: 'pixels', isHalfWidth: true };

function findCommonRatio({ width, height }: PixelSize): CommonRatioMatch | undefined {
  const ratio = new Fraction(Math.max(width, height), Math.min(width, height));
  const { name, deviation } = Object.entries(COMMON_RATIOS)
    .map(([name, value]) => ({ name, deviation: ratio.div(value).sub(1).abs() }))
    .reduce((nearest, candidate) => (candidate.deviation.lt(nearest.deviation) ? candidate : nearest));
  if (deviation.gt(MAX_DEVIATION)) return undefined;
  const orientedName = width < height ? name.split(':').reverse().join(':') : name;
  return { text: createTextOutput(orientedName, { hasDecimalPoints: true }), isExact: deviation.equals(0) };
}

/** Fits `size` to the target sides that are given. */
function scaleSize({ width, height }: PixelSize, target: Partial<PixelSize>): PixelSize | undefined {
  const scales: Fraction[] = [];
  if (target.width !== undefined) scales.push(new Fraction(target.width, width));
  if (target.height !== undefined) scales.push(new Fraction(target.height, height));
  if (scales.length === 0) return undefined;
  const scale = scales.reduce((smallest, candidate) => (candidate.lt(smallest) ? candidate : smallest));
  const scaleSide = (side: number): number => Math.max(1, scale.mul(side).round().valueOf());
  return { width: scaleSide(width), height: scaleSide(height) };
}

function describeRatio(reducedRatio: string, commonRatio: CommonRatioMatch | undefined): Message {
  if (!commonRatio) return createMessage('summaries.uncommon');
  if (commonRatio.text.value === reducedRatio) return createMessage('summaries.common');
  return createMessage(commonRatio.isExact ? 'summaries.knownAs' : 'summaries.about', {
    ratio: commonRatio.text,
  });
}

export const aspectRatio = defineCalculator({
  inputs: {
    width: defineIntegerInput({ ...SIDE_OPTIONS, example: 1920 }),
    height: defineIntegerInput({ ...SIDE_OPTIONS, example: 1080 }),
    targetWidth: defineOptionalInput(defineIntegerInput(SIDE_OPTIONS)),
    targetHeight: defineOptionalInput(defineIntegerInput(SIDE_OPTIONS)),
  },
  compute({ width, height, targetWidth, targetHeight }) {
    const size = { width, height };
    const { n: reducedWidth, d: reducedHeight } = new Fraction(width, height);
    const reducedRatio = createTextOutput(`${reducedWidth}:${reducedHeight}`);
    const commonRatio = findCommonRatio(size);
    const scaledSize = scaleSize(size, { width: targetWidth, height: targetHeight });
    const hasOddSide = scaledSize !== undefined && Object.values(scaledSize).some((side) => side % 2 === 1);
    const targetBox = targetWidth && targetHeight ? { width: targetWidth, height: targetHeight } : undefined;
    const summary = describeRatio(reducedRatio.value, commonRatio);
    const pixelFormat = { unitLabel: 'pixels', useGrouping: false };

    return {
      primaryKey: 'reducedRatio',
      outputs: {
        reducedRatio,
        scaledWidth: scaledSize && createIntegerOutput(scaledSize.width, pixelFormat),
        scaledHeight: scaledSize && createIntegerOutput(scaledSize.height, pixelFormat),
        decimalRatio: createNumberOutput(Decimal.div(width, height), { maxFractionDigits: 4 }),
        nearestCommonRatio: commonRatio?.text,
        megapixels: createNumberOutput(Decimal.div(width * height, 1e6), { maxFractionDigits: 4 }),
      },
      summary,
      cardDetail: summary,
      notes: hasOddSide ? [createNote('info', 'oddSide')] : [],
      getVisuals: () => [
        { type: 'aspectRatio', size: scaledSize ?? size, ratioText: reducedRatio, targetBox },
      ],
    };
  },
});
