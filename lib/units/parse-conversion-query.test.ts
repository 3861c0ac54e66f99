import { LANGUAGE_CODES } from '@/constants/languages';
import type { UnitTexts } from './match-unit-text';
import { parseConversionQuery } from './parse-conversion-query';
import { CONVERTER_UNIT_IDS } from './unit-table';

const loadUnitTexts = (language: string): UnitTexts => jest.requireActual(`@/locales/${language}/units.json`);

function parseQuery(query: string, locale = 'en-US'): string | undefined {
  const unitTexts = [loadUnitTexts(locale.slice(0, 2)), loadUnitTexts('en')];
  const conversion = parseConversionQuery(query, { locale, unitTexts });
  return conversion && `${conversion.amount} ${conversion.fromUnit} ${conversion.toUnit}`;
}

describe('parseConversionQuery', () => {
  it.each([
    ['5 km to mi', '5 kilometer mile'],
    ['5km in miles', '5 kilometer mile'],
    ['  5 KM TO MI? ', '5 kilometer mile'],
    ['3 m2 → ft2', '3 square-meter square-foot'],
    ['3 m^2->sq ft', '3 square-meter square-foot'],
    ['1 foot = inches', '1 foot inch'],
    ['2 litres to gallons', '2 liter gallon'],
    ['150 lbs to kilos', '150 pound kilogram'],
    ['7 l/100km to mpg', '7 liter-per-100-kilometer mile-per-gallon'],
    ['20 um to mm', '20 micrometer millimeter'],
  ])('reads the symbols and names in %s', (query, expected) => {
    expect(parseQuery(query)).toBe(expected);
  });

  it.each([
    ['-40 °C to °F', '-40 celsius fahrenheit'],
    ['1,500 m to km', '1500 meter kilometer'],
    ['1 1/2 cups to ml', '1.5 cup milliliter'],
    ['⅓ cup to tbsp', '1/3 cup tablespoon'],
    ['2e3 eV to J', '2000 electronvolt joule'],
    ['5\'11" to cm', '5:11 foot centimeter'],
    ['5’11” to cm', '5:11 foot centimeter'],
    ['5 ft 11 in in cm', '5:11 foot centimeter'],
    ['1h30 to min', '1:30 hour minute'],
    ['5:30 min/km to mph', '5:30 minute-per-kilometer mile-per-hour'],
  ])('reads the amount in %s', (query, expected) => {
    expect(parseQuery(query)).toBe(expected);
  });

  it.each([
    ['100 f to c', '100 fahrenheit celsius'],
    ['1 c to km/h', '1 light-speed kilometer-per-hour'],
    ['12 pt to px', '12 point pixel-css'],
    ['2 pt to l', '2 pint liter'],
    ['8 oz to ml', '8 fluid-ounce milliliter'],
    ['8 oz to g', '8 ounce gram'],
    ['12 in in cm', '12 inch centimeter'],
    ['30 cm in in', '30 centimeter inch'],
  ])('resolves %s by compatibility', (query, expected) => {
    expect(parseQuery(query)).toBe(expected);
  });

  it.each([
    ['1 MW to mW', '1 megawatt milliwatt'],
    ['100 Mb to MB', '100 megabit megabyte'],
    ['100 mb to gb', '100 megabyte gigabyte'],
    ['100 mbps to MB/s', '100 megabit-per-second megabyte-per-second'],
  ])('prefers the exact case in %s', (query, expected) => {
    expect(parseQuery(query)).toBe(expected);
  });

  it.each([
    ['de-DE', '1,5 kg nach lb', '1.5 kilogram pound'],
    ['de-DE', '1.500 Fuss in Meilen', '1500 foot mile'],
    ['de-DE', '1 Gallone zu Liter', '1 gallon liter'],
    ['es-ES', '1 milla a kilometros', '1 mile kilometer'],
    ['fr-FR', '1 mètre carré en pieds carrés', '1 square-meter square-foot'],
    ['it-IT', '1 miglio in metri', '1 mile meter'],
    ['pt-BR', '1 galão para litros', '1 gallon liter'],
    ['ru-RU', '5 футов в метрах', '5 foot meter'],
    ['ru-RU', '90 километров в час в м/с', '90 kilometer-per-hour meter-per-second'],
    ['ru-RU', '5 km to miles', '5 kilometer mile'],
    ['ja-JP', '５キロをマイルに', '5 kilometer mile'],
    ['ja-JP', '30坪は何平方メートル？', '30 tsubo square-meter'],
  ])('reads the %s query %s', (locale, query, expected) => {
    expect(parseQuery(query, locale)).toBe(expected);
  });

  it.each(['', 'loan', 'km to mi', '401k', '5 km', '5 km to', '5 km to kg', '1.2.3 m to ft', '5\'13" to cm'])(
    'finds no conversion in "%s"',
    (query) => {
      expect(parseQuery(query)).toBeUndefined();
    },
  );

  it.each(LANGUAGE_CODES)('finds every unit by its name in %s', (language) => {
    const { names } = loadUnitTexts(language);
    // The digit that starts a name such as "2週間" cannot be told from the amount.
    const unitIds = CONVERTER_UNIT_IDS.filter((unitId) => !/^\d/.test(names[unitId]));
    const misreadUnits = unitIds.filter((unitId) => {
      const conversion = parseQuery(`2 ${names[unitId]} → ${unitId}`, language);
      return conversion !== `2 ${unitId} ${unitId}`;
    });
    expect(misreadUnits).toEqual([]);
  });
});
