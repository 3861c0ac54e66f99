import { groupIntegerDigits, splitFractionDigits } from './digit-groups';
import { splitNumeralText } from './numeral';

describe('groupIntegerDigits', () => {
  it.each([
    ['1011111', 2, '101 1111'],
    ['DEADBEEF', 16, 'DEAD BEEF'],
    ['1234567', 10, '1 234 567'],
    ['12340', 5, '12340'],
  ])('writes %s in base %d as %s', (text, base, expected) => {
    expect(groupIntegerDigits(splitNumeralText(text, base))).toBe(expected);
  });
});

describe('splitFractionDigits', () => {
  it('starts the repeating digits inside a group', () => {
    expect(splitFractionDigits(splitNumeralText('0.0(0011)', 2))).toEqual([
      { plainDigits: '0', repeatingDigits: '001' },
      { plainDigits: '', repeatingDigits: '1' },
    ]);
  });

  it('returns no chunk for an integer', () => {
    expect(splitFractionDigits(splitNumeralText('255', 10))).toEqual([]);
  });
});
