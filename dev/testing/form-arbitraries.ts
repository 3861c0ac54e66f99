import fc from 'fast-check';
import type { FormValue, FormValues } from '@/lib/calculators/form-values';
import type { ExampleContext, Input, Inputs } from '@/lib/calculators/inputs/input';
import { addDays } from '@/lib/dates/calendar-date';

const MAX_GENERATED_ROW_COUNT = 6;

function createNumberTextArbitrary(input: Input): fc.Arbitrary<string> {
  const min = 'min' in input ? Number(input.min) : 0;
  const max = 'max' in input ? Number(input.max) : 100;
  const clamp = (value: number): number => Math.min(max, Math.max(min, value));
  return fc
    .oneof(
      fc.constantFrom(min, max, clamp(0), clamp(1), clamp(1e-30)),
      fc.integer({ min: -100, max: 400 }).map(clamp),
      fc.integer({ min: 0, max: 1000 }).map((step) => clamp(Math.round(min + ((max - min) * step) / 1000))),
      fc.integer({ min: 0, max: 100_000 }).map((hundredths) => clamp(hundredths / 100)),
    )
    .map(String);
}

function createTextArbitrary(example: string): fc.Arbitrary<string> {
  const replaceDigits = (numbers: number[]): string => {
    let index = 0;
    return example.replace(/\d+/g, () => String(numbers[index++ % numbers.length]));
  };
  return fc.oneof(fc.string(), fc.array(fc.nat(40), { minLength: 1, maxLength: 8 }).map(replaceDigits));
}

function createRandomValueArbitrary(input: Input, context: ExampleContext): fc.Arbitrary<FormValue> {
  switch (input.type) {
    case 'number':
      return createNumberTextArbitrary(input);
    case 'quantity':
      return fc.record({
        value: createNumberTextArbitrary(input),
        unit: fc.oneof(fc.constant(input.units[0]), fc.constantFrom(...input.units)),
      });
    case 'choice':
      return fc.constantFrom(...input.options);
    case 'toggle':
      return fc.boolean();
    case 'text':
      return createTextArbitrary(String(input.getExample(context)));
    case 'date':
      return fc.oneof(
        fc.constantFrom('0001-01-01', '9999-12-31', '2000-01-01', '2099-12-31', '2024-02-29'),
        fc.integer({ min: -400, max: 400 }).map((dayCount) => addDays(context.today, dayCount)),
      );
    case 'time':
      return fc.tuple(fc.nat(23), fc.integer({ min: 10, max: 59 })).map((parts) => parts.join(':'));
    case 'duration':
      return fc
        .tuple(fc.constantFrom(0, 0, 1, 23, 299), fc.nat(59), fc.nat(59))
        .map((parts) => parts.join(':'));
    case 'rows':
      return fc.array(createFormArbitrary(input.fields, context), {
        minLength: input.minRowCount,
        maxLength: Math.min(input.maxRowCount, MAX_GENERATED_ROW_COUNT),
      });
  }
}

/** Generates en-US form values that mix examples, limits and random values, in every mode. */
export function createFormArbitrary(inputs: Inputs, context: ExampleContext): fc.Arbitrary<FormValues> {
  const entryArbitraries = Object.entries(inputs).map(([key, input]): fc.Arbitrary<FormValues> => {
    if (input.type === 'choice' && input.modes) {
      return fc.oneof(
        ...Object.entries(input.modes).map(([modeId, modeInputs]) =>
          createFormArbitrary(modeInputs, context).map((values) => ({ ...values, [key]: modeId })),
        ),
      );
    }
    const example = input.getExample(context);
    const formExample = input.toFormValue?.(example, 'en-US') ?? example;
    return fc
      .oneof(fc.constant(formExample), createRandomValueArbitrary(input, context))
      .map((value) => ({ [key]: value }));
  });
  return fc.tuple(...entryArbitraries).map((entries) => Object.assign({}, ...entries));
}
