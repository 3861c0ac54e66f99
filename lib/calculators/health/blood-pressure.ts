import type { ChartColor } from '@/constants/colors';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineIntegerInput, defineToggleInput } from '../inputs';
import type { Pressure, PressureChart } from './diagrams';

type Guideline = {
  /** Highest first. A band applies when either number reaches its own. */
  bands: (Pressure & { id: string; color: ChartColor; isHypertension: boolean })[];
  /** The category below all `bands`. */
  lowestCategoryId: string;
};

const GUIDELINES: Record<'accAha' | 'escEsh', Guideline> = {
  accAha: {
    bands: [
      { id: 'hypertensiveCrisis', systolic: 181, diastolic: 121, color: 'violet', isHypertension: true },
      { id: 'stage2', systolic: 140, diastolic: 90, color: 'red', isHypertension: true },
      { id: 'stage1', systolic: 130, diastolic: 80, color: 'orange', isHypertension: true },
      // Only the systolic number leads here, because a diastolic number of 80 is already stage 1.
      { id: 'elevated', systolic: 120, diastolic: 80, color: 'amber', isHypertension: false },
    ],
    lowestCategoryId: 'normal',
  },
  escEsh: {
    bands: [
      { id: 'grade3', systolic: 180, diastolic: 110, color: 'violet', isHypertension: true },
      { id: 'grade2', systolic: 160, diastolic: 100, color: 'red', isHypertension: true },
      { id: 'grade1', systolic: 140, diastolic: 90, color: 'orange', isHypertension: true },
      { id: 'highNormal', systolic: 130, diastolic: 85, color: 'amber', isHypertension: false },
      { id: 'normal', systolic: 120, diastolic: 80, color: 'teal', isHypertension: false },
    ],
    lowestCategoryId: 'optimal',
  },
};

const LOW_LIMIT: Pressure = { systolic: 90, diastolic: 60 };
const URGENT_LIMIT: Pressure = { systolic: 180, diastolic: 110 };
const PREGNANCY_URGENT_LIMIT: Pressure = { systolic: 160, diastolic: 110 };
const PREGNANCY_CONTACT_LIMIT: Pressure = { systolic: 140, diastolic: 90 };
const MIN_PULSE_PRESSURE = 10;
const UNIT = 'millimeter-ofhg';

type Category = { id: string; isHypertension: boolean };

function reachesLimit(reading: Pressure, limit: Pressure): boolean {
  return reading.systolic >= limit.systolic || reading.diastolic >= limit.diastolic;
}

function classifyReading(reading: Pressure, { bands, lowestCategoryId }: Guideline): Category {
  const isLow = reading.systolic < LOW_LIMIT.systolic || reading.diastolic < LOW_LIMIT.diastolic;
  const band = bands.find((candidate) => reachesLimit(reading, candidate));
  return band ?? { id: isLow ? 'low' : lowestCategoryId, isHypertension: false };
}

function selectAdvice(reading: Pressure, category: Category, isPregnant: boolean): string {
  if (reachesLimit(reading, isPregnant ? PREGNANCY_URGENT_LIMIT : URGENT_LIMIT)) return 'urgent';
  if (isPregnant && reachesLimit(reading, PREGNANCY_CONTACT_LIMIT)) return 'contactToday';
  if (category.isHypertension) return 'seeDoctor';
  return category.id === 'low' ? 'checkSymptoms' : 'routine';
}

function createPressureChart(reading: Pressure, guideline: Guideline, categoryId: string): PressureChart {
  const { bands, lowestCategoryId } = guideline;
  const createArea = (id: string, color: ChartColor, end?: Pressure) => ({
    label: createVerdictOutput(id),
    color,
    isActive: id === categoryId,
    end,
  });
  const lowestBand = bands[bands.length - 1];
  return {
    type: 'pressureChart',
    reading,
    areas: [
      ...bands.map(({ id, color }, index) => createArea(id, color, bands[index - 1])),
      createArea('low', 'blue', lowestBand),
      { ...createArea(lowestCategoryId, 'green', lowestBand), start: LOW_LIMIT },
    ],
  };
}

export const bloodPressure = defineCalculator({
  inputs: {
    systolic: defineIntegerInput({ min: 50, max: 300, example: 118, unit: UNIT, isHalfWidth: true }),
    diastolic: defineIntegerInput({ min: 30, max: 200, example: 76, unit: UNIT, isHalfWidth: true }),
    guideline: defineChoiceInput({ options: ['accAha', 'escEsh'] }),
    isPregnant: defineToggleInput(),
  },
  compute({ systolic, diastolic, guideline, isPregnant }) {
    const pulsePressure = systolic - diastolic;
    if (pulsePressure < MIN_PULSE_PRESSURE) return createFieldError('diastolic', 'numbersTooClose');

    const reading = { systolic, diastolic };
    const category = classifyReading(reading, GUIDELINES[guideline]);
    const advice = selectAdvice(reading, category, isPregnant);
    const isUrgent = advice === 'urgent';
    const pressureText = `${systolic}/${diastolic}`;
    const pressureCategory = createVerdictOutput(category.id);

    return {
      primaryKey: 'pressureText',
      outputs: {
        pressureText: createTextOutput(pressureText, { unitLabel: 'pressure' }),
        pressureCategory,
        careAdvice: createVerdictOutput(advice),
        meanArterialPressure: createIntegerOutput(Math.round((systolic + 2 * diastolic) / 3), { unit: UNIT }),
        pulsePressure: createIntegerOutput(pulsePressure, { unit: UNIT }),
      },
      summary: pressureCategory,
      detailKeys: ['meanArterialPressure', 'pulsePressure'],
      alert: isUrgent ? createMessage(isPregnant ? 'alerts.urgentInPregnancy' : 'alerts.urgent') : undefined,
      notes: isUrgent || advice === 'routine' ? [] : [createNote('warning', advice)],
      insight: createMessage(`insights.${isUrgent ? 'urgent' : category.id}`, { reading: pressureText }),
      cardDetail: pressureCategory,
      getVisuals: () => [createPressureChart(reading, GUIDELINES[guideline], category.id)],
    };
  },
});
