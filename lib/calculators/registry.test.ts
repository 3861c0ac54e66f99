import fc from 'fast-check';
import * as v from 'valibot';
import { CATEGORIES } from '@/constants/categories';
import { TEST_CONTEXT } from '@/dev/testing/calculator-assertions';
import { createFormArbitrary } from '@/dev/testing/form-arbitraries';
import { createI18n } from '@/lib/i18n/create-i18n';
import { displayTextSchema } from '@/lib/text/display-text-schema';
import { createFormatter } from '@/lib/text/formatter';
import { describeInputs, getExampleValues, toFormValues, toStoredValues } from './inputs/input-group';
import { CALCULATORS, getTextKeyPrefixes } from './registry';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 120);
const TEXT_TYPES = ['number', 'money', 'duration', 'date', 'time', 'text', 'verdict', 'message', 'list'];
const CONTEXT = {
  ...TEST_CONTEXT,
  currencyRates: [{ from: 'EUR', to: 'USD', rate: '1.08', updatedAt: '2026-06-10T12:00:00.000Z' }],
};

let i18n;
beforeAll(async () => {
  i18n = await createI18n('en', 'en-US');
});

/** Lists every value nested in an evaluation, including those behind its lazy getters. */
function listNestedValues(value) {
  if (typeof value !== 'object' || value === null) return [value];
  const children = Object.entries(value).map(([key, child]) =>
    ['getVisuals', 'getRows'].includes(key) ? child?.() : child,
  );
  return [value, ...children.flatMap(listNestedValues)];
}

function listInputKeys(inputs) {
  return Object.entries(inputs).flatMap(([inputKey, input]) => {
    const key = input.labelKey ?? inputKey;
    const texts = [input.suffix, input.shortcuts, input.options?.map(input.getOptionLabel)];
    return [
      `inputs.${key}`,
      ...listNestedValues(texts).flatMap(listTextKeys),
      ...(input.units ?? []).map((unit) => `units:symbols.${unit}`),
      ...Object.values(input.modes ?? {}).flatMap(listInputKeys),
      ...(input.fields ? [`rows.${key}.title`, `rows.${key}.add`, ...listInputKeys(input.fields)] : []),
    ];
  });
}

function listTextKeys(text) {
  if (text?.type === 'message') return [text.key];
  if (text?.type === 'verdict' && !text.display) return [`verdicts.${text.value}`];
  if (!TEXT_TYPES.includes(text?.type)) return [];
  return [text.unit && `units:symbols.${text.unit}`, text.unitLabel && `unitLabels.${text.unitLabel}`].filter(
    Boolean,
  );
}

describe.each(CALCULATORS)('$categoryId/$id', ({ id, categoryId, getCalculator }) => {
  const getFormatter = () =>
    createFormatter({ i18n, locale: 'en-US', currencyCode: 'USD', keyPrefixes: getTextKeyPrefixes(id) });
  const getExampleContext = (measurementSystem = 'metric') => ({
    today: CONTEXT.today,
    measurementSystem,
    translate: getFormatter().translate,
  });
  const findMissingKeys = (keys) =>
    [...new Set(keys)].filter((key) => !getFormatter().hasTranslation(key, 2));
  const checkRandomForms = (check) =>
    fc.assert(
      fc.property(createFormArbitrary(getCalculator().inputs, getExampleContext()), (formValues) => {
        check(getCalculator().evaluate(formValues, CONTEXT), formValues);
      }),
      { seed: 112, numRuns: RUN_COUNT, endOnFailure: true },
    );

  // The period calculator has no example; its screen asks for the first entry.
  const measurementSystems = id === 'period' ? [] : ['metric', 'us'];
  for (const measurementSystem of measurementSystems) {
    it(`opens with a result in ${measurementSystem} units`, () => {
      const { inputs, evaluate } = getCalculator();
      const example = getExampleValues(inputs, getExampleContext(measurementSystem));
      const evaluation = evaluate(toFormValues(inputs, example, 'en-US'), { ...CONTEXT, measurementSystem });
      expect(evaluation).toMatchObject({ status: 'ok' });
    });
  }

  it('has a text for its name and for every input', () => {
    const keys = ['name', 'description', 'keywords', 'method', ...listInputKeys(getCalculator().inputs)];
    expect(findMissingKeys(keys)).toEqual([]);
  });

  it('gives finite, translated results or field messages for random inputs', () => {
    const { formatText } = getFormatter();
    checkRandomForms((evaluation) => {
      const values = listNestedValues(evaluation);
      const texts = values.filter((value) => TEXT_TYPES.includes(value?.type));
      const outputKeys = Object.keys(evaluation.outputs ?? {}).map((key) => `outputs.${key}`);
      expect({
        nonFiniteNumbers: values.filter((value) => typeof value === 'number' && !Number.isFinite(value)),
        unstorableTexts: texts.filter((text) => !v.is(displayTextSchema, text)),
        missingKeys: findMissingKeys([...outputKeys, ...texts.flatMap(listTextKeys)]),
        brokenTexts: texts.map(formatText).filter((text) => /NaN|Infinity|undefined/.test(text)),
      }).toEqual({ nonFiniteNumbers: [], unstorableTexts: [], missingKeys: [], brokenTexts: [] });
    });
  });

  it('gives the same outputs after being saved and reopened in another locale', () => {
    const { inputs, evaluate } = getCalculator();
    checkRandomForms((evaluation, formValues) => {
      if (evaluation.status !== 'ok') return;
      const storedValues = JSON.parse(JSON.stringify(toStoredValues(inputs, formValues, 'en-US')));
      const reopened = evaluate(toFormValues(inputs, storedValues, 'de-DE'), { ...CONTEXT, locale: 'de-DE' });
      expect(reopened.outputs).toEqual(evaluation.outputs);
      expect(describeInputs(inputs, storedValues)).not.toEqual([]);
    });
  });

  if (CATEGORIES[categoryId].sectionId !== 'more') {
    it('has an insight for every result', () => {
      checkRandomForms((evaluation) => {
        if (evaluation.status === 'ok') expect(evaluation.insight).toMatchObject({ type: 'message' });
      });
    });
  }
});
