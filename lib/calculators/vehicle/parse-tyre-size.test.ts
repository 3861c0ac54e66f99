import { parseTyreSize } from './parse-tyre-size';

function parseDiameterOrError(text: string): string {
  const result = parseTyreSize(text);
  return result.isValid ? result.value.diameter.toString() : result.errors[0].message.key;
}

describe('parseTyreSize', () => {
  it.each([
    '205/55R16',
    '205/55r16',
    'P 205 / 55 ZR 16',
    '205/55ZRF16',
    '205/55-16',
    '205/55/16',
    '205/55 16',
    '205/55R16C',
    '205/55R16 91V',
    '２０５／５５Ｒ１６',
  ])('reads %s as 631.9 mm', (text) => {
    expect(parseDiameterOrError(text)).toBe('631.9');
  });

  it.each(['31x10.50R15', '31X10,5-15', '31 × 10.50 R 15LT', '31x10.50R15 109Q'])(
    'reads %s as 787.4 mm',
    (text) => {
      expect(parseDiameterOrError(text)).toBe('787.4');
    },
  );

  it('reads a half-inch rim with a decimal comma', () => {
    expect(parseDiameterOrError('225/70R19,5')).toBe('810.3');
  });

  it.each([
    ['225R17', 'errors.unreadableSize'],
    ['205/55R1691V', 'errors.unreadableSize'],
    ['31x0R15', 'errors.unreadableSize'],
    ['95/55R16', 'errors.widthRange'],
    ['205/100R16', 'errors.aspectRange'],
    ['205/55R31', 'errors.rimRange'],
    ['205/55R16.3', 'errors.rimRange'],
    ['15x10R15', 'errors.diameterRange'],
    ['61x10R15', 'errors.diameterRange'],
  ])('rejects %s with %s', (text, errorKey) => {
    expect(parseDiameterOrError(text)).toBe(errorKey);
  });
});
