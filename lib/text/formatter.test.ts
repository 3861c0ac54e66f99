import { createI18n } from '@/lib/i18n/create-i18n';
import { createMessage, createTextList, type DisplayText } from './display-text';
import { createFormatter, type Formatter } from './formatter';
import {
  createDateOutput,
  createDurationOutput,
  createIntegerOutput,
  createMoneyOutput,
  createNumberOutput,
  createPercentOutput,
  createQuantityOutput,
  createTextOutput,
  createTimeOutput,
  createVerdictOutput,
} from './outputs';

async function createTestFormatter(locale = 'en-US', keyPrefixes: string[] = []): Promise<Formatter> {
  return createFormatter({ i18n: await createI18n('en', locale), locale, currencyCode: 'USD', keyPrefixes });
}

describe('formatText', () => {
  it.each<[string, DisplayText]>([
    ['1,234.5\u00A0kg', createNumberOutput(1234.5, { unit: 'kilogram' })],
    ['6.5%', createPercentOutput(6.5)],
    ['30°', createNumberOutput(30, { unit: 'degree' })],
    ['+2', createNumberOutput(2, { isSigned: true })],
    ['0.0', createNumberOutput(0.01, { isSigned: true, fractionDigits: 1 })],
    ['1 day', createIntegerOutput(1, { unitLabel: 'days' })],
    ['2 days', createIntegerOutput(2, { unitLabel: 'days' })],
    ['$5.00 / month', createMoneyOutput(5, { unitLabel: 'perMonth' })],
    ['€5.00', createMoneyOutput(5, { currencyCode: 'EUR' })],
    ['154\u00A0lb', createQuantityOutput(70, { unit: 'kilogram', displayUnit: 'pound', fractionDigits: 0 })],
    ['−5:30', createDurationOutput(-330, { format: 'clock' })],
    ['+1\u00A0h 5\u00A0min', createDurationOutput(3900, { format: 'hoursMinutes', isSigned: true })],
    ['Dec 24, 2026', createDateOutput('2026-12-24')],
    ['Monday', createVerdictOutput('monday')],
    ['a · b', createTextList([createTextOutput('a'), createTextOutput('b')])],
  ])('writes %s', async (expected, text) => {
    expect((await createTestFormatter()).formatText(text)).toBe(expected);
  });

  it.each<[string, DisplayText]>([
    ['23:30', createTimeOutput(-30)],
    ['10.0.0.1', createTextOutput('10.0.0.1')],
    ['5F,8', createTextOutput('5F.8', { hasDecimalPoints: true })],
    [
      'Enter a value from 0,5 to 1.000',
      createMessage('errors.range', { min: createNumberOutput(0.5), max: 1000 }),
    ],
  ])('writes %s with German formats', async (expected, text) => {
    expect((await createTestFormatter('de-DE')).formatText(text)).toBe(expected);
  });

  it.each(['<b>&', '{{title}}', '$t(common:save)', '$&'])(
    'inserts the parameter %s verbatim',
    async (title) => {
      const { formatText } = await createTestFormatter();
      expect(formatText(createMessage('form.removeRow', { title }))).toBe(`Remove ${title}`);
    },
  );

  it('does not expand a placeholder that one parameter holds for another', async () => {
    const { formatText } = await createTestFormatter();
    expect(formatText(createMessage('form.fieldPart', { label: '{{part}}', part: 'x' }))).toBe('{{part}}, x');
  });

  it('falls back to the id of an unknown verdict', async () => {
    expect((await createTestFormatter()).formatText(createVerdictOutput('futureVerdict'))).toBe(
      'futureVerdict',
    );
  });
});

describe('formatSegments', () => {
  it('marks the unit', async () => {
    expect((await createTestFormatter()).formatSegments(createNumberOutput(5, { unit: 'meter' }))).toEqual([
      { text: '5', isUnit: false },
      { text: '\u00A0m', isUnit: true },
    ]);
  });
});

describe('translate', () => {
  it("prefers a calculator's text to the shared one", async () => {
    const { translate } = await createTestFormatter('en-US', ['utility:date-difference.']);
    expect([translate('inputs.startDate'), translate('inputs.amount')]).toEqual(['From', 'Amount']);
  });
});

describe('language conventions', () => {
  const createLocalFormatter = async (language, locale) =>
    createFormatter({ i18n: await createI18n(language, locale), locale, currencyCode: 'USD' });

  it('attaches a Japanese counter to its number', async () => {
    const { formatText } = await createLocalFormatter('ja', 'ja-JP');
    expect(formatText({ type: 'number', value: '30', unitLabel: 'yearsOfAge' })).toBe('30歳');
  });

  it('separates decimal-comma numbers with a semicolon', async () => {
    const { formatText } = await createLocalFormatter('de', 'de-DE');
    expect(formatText({ type: 'text', value: 'x = 1.5, x = 2', hasDecimalPoints: true })).toBe(
      'x = 1,5; x = 2',
    );
  });
});
