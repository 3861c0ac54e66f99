import Papa from 'papaparse';
import { createLoanSnapshot, createSnapshot } from '@/dev/testing/result-fixtures';
import { createI18n } from '@/lib/i18n/create-i18n';
import { exportResults } from './export-results';
import { createSingleResultSource } from './export-source';

const CURRENT_TIME = new Date('2026-06-15T09:05:00');
const LABELS = ['=1+1', '<script>', 'a,"b"', 'first\nsecond', '体重'];

async function exportSnapshot(
  snapshot,
  { format = 'csv', locale = 'en-US', regionCode = 'US', signal } = {},
) {
  let file;
  const storeFile = async (fileName, content) => void (file = { fileName, content });
  await exportResults({
    source: createSingleResultSource(snapshot, CURRENT_TIME),
    i18n: await createI18n('en', locale),
    services: { getCurrentTime: () => CURRENT_TIME, shareCsv: storeFile, sharePdf: storeFile },
    format,
    locale,
    regionCode,
    signal,
  });
  return file;
}

async function exportCsvRow(snapshot, options) {
  const { content } = await exportSnapshot(snapshot, options);
  return Papa.parse(content, { header: true, skipEmptyLines: true }).data[0];
}

function createLabeledSnapshot(label) {
  const row = { label, amount: '100', frequency: 'monthly', category: 'essential' };
  return createSnapshot('budget', { incomes: [row], expenses: [row] });
}

function createTextSnapshot(value) {
  return { ...createLoanSnapshot(), primaryOutput: { type: 'text', value } };
}

describe('CSV export', () => {
  it('writes a byte order mark, the six columns and one row', async () => {
    expect(await exportSnapshot(createLoanSnapshot())).toEqual({
      fileName: 'sumdeck-loan-payment-2026-06-15-0905.csv',
      content:
        '\uFEFFDate,Category,Calculator,Inputs,Result,Unit\r\n' +
        '2026-06-15 09:05,Finance,Loan payment,"Loan amount: $10,000; Interest rate: 6%; Term: 36 months",304.22,USD\r\n',
    });
  });

  it('uses semicolons and a decimal comma in de-DE, without grouping', async () => {
    const { content } = await exportSnapshot(createLoanSnapshot('100000'), { locale: 'de-DE' });
    expect(content).toMatch(/;3042,19;USD\r\n$/);
  });

  it.each(LABELS)('keeps the row label %j as text', async (label) => {
    const row = await exportCsvRow(createLabeledSnapshot(label));
    expect(row.Inputs.startsWith(`Take-home income: ${label} · $100`)).toBe(true);
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1\n+1'])(
    'escapes the text result %j',
    async (text) => {
      expect((await exportCsvRow(createTextSnapshot(text))).Result).toBe(`'${text}`);
    },
  );

  it.each(['3/4', '16:9', '00101010', '1E5'])(
    'keeps a spreadsheet from converting the text result %s',
    async (text) => {
      expect((await exportCsvRow(createTextSnapshot(text))).Result).toBe(`'${text}`);
    },
  );

  it('keeps a negative number a number', async () => {
    const snapshot = createSnapshot('unit-converter', {
      amount: '-40',
      fromUnit: 'celsius',
      toUnit: 'fahrenheit',
    });
    expect(await exportCsvRow(snapshot)).toMatchObject({ Result: '-40', Unit: '°F' });
  });

  it('shares nothing after a cancellation', async () => {
    expect(await exportSnapshot(createLoanSnapshot(), { signal: AbortSignal.abort() })).toBeUndefined();
  });
});

describe('PDF export', () => {
  it.each([
    ['=1+1', '=1+1'],
    ['<script>', '&lt;script&gt;'],
    ['a,"b"', 'a,&quot;b&quot;'],
    ['first\nsecond', 'first\nsecond'],
    ['体重', '体重'],
  ])('keeps the row label %j as text', async (label, expectedHtml) => {
    const { content } = await exportSnapshot(createLabeledSnapshot(label), { format: 'pdf' });
    expect(content.html).toContain(`Take-home income: ${expectedHtml} · $100`);
  });

  it.each([
    ['US', 612],
    ['DE', 595],
  ])('uses the paper of region %s', async (regionCode, expectedWidth) => {
    const { content } = await exportSnapshot(createLoanSnapshot(), { format: 'pdf', regionCode });
    expect(content.pageWidth).toBe(expectedWidth);
  });
});
