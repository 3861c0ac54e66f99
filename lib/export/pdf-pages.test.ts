import { splitIntoPages } from './pdf-pages';

const createRow = (inputCount) => ({
  date: '2026-06-15',
  category: 'Math',
  calculator: 'Circle',
  inputs: Array(inputCount).fill('a: 1'),
  result: '1',
  unit: '',
});
const countRowsByPage = (rows) => splitIntoPages(rows, 523, 770).map((page) => page.length);

describe('splitIntoPages', () => {
  it('leaves room for the title on the first page only', () => {
    expect(countRowsByPage(Array(60).fill(createRow(1)))).toEqual([28, 30, 2]);
  });

  it('gives a row that is taller than a page a table of its own', () => {
    expect(countRowsByPage([createRow(1), createRow(100), createRow(1)])).toEqual([1, 1, 1]);
  });
});
