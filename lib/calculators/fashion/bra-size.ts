import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type TextOutput } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineQuantityInput } from '../inputs';
import { createCentimeterOutput, createSystemRows } from './size-table';

/** `band` is the European band in centimeters, and cup index 0 is AA. */
type Fit = { band: number; cupIndex: number };

const BAND_STEP = 5;
const MIN_BAND = 60;
const MAX_BAND = 140;
const MAX_GIRTH_DIFFERENCE = 34;

const EUROPEAN_CUPS = ['AA', 'A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K'];
const BRITISH_CUPS = ['AA', 'A', 'B', 'C', 'D', 'DD', 'E', 'F', 'FF', 'G', 'GG', 'H'];
const AMERICAN_CUPS = ['AA', 'A', 'B', 'C', 'D', 'DD', 'DDD', 'G', 'H', 'I', 'J', 'K'];

/** `firstBand` labels the European band 60, and each further band adds `bandIncrement`. */
const SYSTEMS = {
  europe: { firstBand: 60, bandIncrement: 5, cups: EUROPEAN_CUPS },
  france: { firstBand: 75, bandIncrement: 5, cups: EUROPEAN_CUPS },
  italy: { firstBand: 0, bandIncrement: 1, cups: EUROPEAN_CUPS },
  unitedKingdom: { firstBand: 28, bandIncrement: 2, cups: BRITISH_CUPS },
  unitedStates: { firstBand: 28, bandIncrement: 2, cups: AMERICAN_CUPS },
  japan: { firstBand: 60, bandIncrement: 5, cups: EUROPEAN_CUPS },
  brazil: { firstBand: 36, bandIncrement: 2, cups: EUROPEAN_CUPS },
};
type SystemId = keyof typeof SYSTEMS;
const SYSTEM_IDS = Object.keys(SYSTEMS) as SystemId[];

/** `difference` is bust − underbust in centimeters. */
function getCupIndex(systemId: SystemId, difference: Decimal): number {
  const index =
    systemId === 'japan'
      ? difference.minus(7.5).dividedBy(2.5).round()
      : difference.minus(12).dividedBy(2).ceil();
  return Math.max(0, index.toNumber());
}

function createSizeOutput(systemId: SystemId, { band, cupIndex }: Fit): TextOutput {
  const { firstBand, bandIncrement, cups } = SYSTEMS[systemId];
  const bandLabel = firstBand + ((band - MIN_BAND) / BAND_STEP) * bandIncrement;
  return createTextOutput(
    systemId === 'japan' ? `${cups[cupIndex]}${bandLabel}` : `${bandLabel}${cups[cupIndex]}`,
  );
}

/** A sister size keeps the cup volume: each band up takes one cup down. */
function createSisterOutput(systemId: SystemId, fit: Fit, bandChange: -1 | 1): TextOutput | undefined {
  const band = fit.band + bandChange * BAND_STEP;
  const cupIndex = fit.cupIndex - bandChange;
  const doesExist = band >= MIN_BAND && band <= MAX_BAND && cupIndex in SYSTEMS[systemId].cups;
  return doesExist ? createSizeOutput(systemId, { band, cupIndex }) : undefined;
}

const GIRTH_OPTIONS = { units: ['centimeter', 'inch'], usUnit: 'inch' } as const;

export const braSize = defineCalculator({
  inputs: {
    underbust: defineQuantityInput({
      ...GIRTH_OPTIONS,
      min: 58,
      max: 142,
      example: 75,
      usExample: 30,
      isHalfWidth: true,
    }),
    bust: defineQuantityInput({
      ...GIRTH_OPTIONS,
      min: 60,
      max: 180,
      example: 90,
      usExample: 36,
      isHalfWidth: true,
    }),
    targetSystem: defineChoiceInput({ options: SYSTEM_IDS, usExample: 'unitedStates' }),
  },
  compute({ underbust, bust, targetSystem }, { getUnit }) {
    const roundedUnderbust = underbust.toDecimalPlaces(1);
    const difference = bust.toDecimalPlaces(1).minus(roundedUnderbust);
    if (difference.lte(0)) return createFieldError('bust', 'bustNotLarger');
    if (difference.greaterThan(MAX_GIRTH_DIFFERENCE)) return createFieldError('bust', 'outsideChart');

    const band = roundedUnderbust.toNearest(BAND_STEP, Decimal.ROUND_HALF_UP).toNumber();
    const getFit = (systemId: SystemId): Fit => ({ band, cupIndex: getCupIndex(systemId, difference) });
    const getSize = (systemId: SystemId): TextOutput => createSizeOutput(systemId, getFit(systemId));
    const targetName = createMessage(`options.${targetSystem}`);
    return {
      primaryKey: 'braSize',
      outputs: {
        braSize: getSize(targetSystem),
        tighterSisterSize: createSisterOutput(targetSystem, getFit(targetSystem), -1),
        looserSisterSize: createSisterOutput(targetSystem, getFit(targetSystem), 1),
        europeSize: getSize('europe'),
        franceSize: getSize('france'),
        italySize: getSize('italy'),
        unitedKingdomSize: getSize('unitedKingdom'),
        unitedStatesSize: getSize('unitedStates'),
        japanSize: getSize('japan'),
        brazilSize: getSize('brazil'),
      },
      summary: targetName,
      cardDetail: targetName,
      detailKeys: ['tighterSisterSize', 'looserSisterSize'],
      getVisuals: () => [
        {
          type: 'tapePositions',
          bustText: createCentimeterOutput(bust, getUnit('bust')),
          underbustText: createCentimeterOutput(underbust, getUnit('underbust')),
        },
        {
          type: 'table',
          getRows: () => createSystemRows(SYSTEM_IDS, targetSystem, (systemId) => [getSize(systemId)]),
        },
      ],
    };
  },
});
