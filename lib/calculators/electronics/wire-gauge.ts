import { createMessage } from '@/lib/text/display-text';
import { createNumberOutput } from '@/lib/text/outputs';
import { defineChoiceInput } from '../inputs';

const GAUGES = '0000 000 00 0 1 2 3 4 6 8 10 12 14 16 18 20 22 24 26 28 30'.split(' ');
const ID_PREFIX = 'awg';

/** Returns the cross-section in mm² of a gauge such as "awg12" (ASTM B258). */
export function calculateGaugeArea(gaugeId: string): number {
  const gauge = gaugeId.slice(ID_PREFIX.length);
  // The gauges 00, 000 and 0000 continue the scale as −1, −2 and −3.
  const gaugeNumber = gauge.startsWith('0') ? 1 - gauge.length : Number(gauge);
  const diameter = 0.127 * 92 ** ((36 - gaugeNumber) / 39);
  return (Math.PI * diameter ** 2) / 4;
}

export const wireGauge = defineChoiceInput({
  options: GAUGES.map((gauge) => ID_PREFIX + gauge),
  example: 'awg12',
  getOptionLabel: (gaugeId) => createMessage('labels.wireGauge', { gauge: gaugeId.slice(ID_PREFIX.length) }),
  getOptionDetail: (gaugeId) =>
    createNumberOutput(calculateGaugeArea(gaugeId), { unit: 'square-millimeter', significantDigits: 3 }),
});
