import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  surfaceLength: { value: '4', unit: 'meter' },
  surfaceWidth: { value: '3', unit: 'meter' },
  tileLength: { value: '60', unit: 'centimeter' },
  tileWidth: { value: '30', unit: 'centimeter' },
  jointWidth: { value: '3', unit: 'millimeter' },
  wastePercent: '10',
};

describe('tile-count', () => {
  it('counts tiles with joints and waste', () => {
    expect(evaluateOutputs('tile-count', EXAMPLE)).toMatchObject({ tileCount: '73', surfaceArea: '12' });
  });

  it('counts whole and cut pieces of a straight grid', () => {
    expect(evaluateOutputs('tile-count', EXAMPLE)).toMatchObject({ layoutTileCount: '70' });
  });

  it('adds no tile for a unit conversion', () => {
    const inputs = {
      ...EXAMPLE,
      surfaceLength: { value: '10', unit: 'foot' },
      surfaceWidth: { value: '10', unit: 'foot' },
      tileLength: { value: '12', unit: 'inch' },
      tileWidth: { value: '12', unit: 'inch' },
      jointWidth: { value: '0', unit: 'inch' },
    };
    expect(evaluateOutputs('tile-count', inputs)).toMatchObject({ tileCount: '110', layoutTileCount: '100' });
  });

  it('prices whole boxes', () => {
    expect(
      evaluateOutputs('tile-count', { ...EXAMPLE, tilesPerBox: '12', pricePerBox: '27.50' }),
    ).toMatchObject({ boxCount: '7', totalCost: '192.50' });
  });

  it('warns when the layout needs more tiles than the order', () => {
    expect(evaluateNoteKeys('tile-count', { ...EXAMPLE, wastePercent: '0' })).toEqual(['reuseOffcuts']);
  });

  it('draws one corner of a layout above 2,000 pieces', () => {
    const inputs = {
      ...EXAMPLE,
      surfaceLength: { value: '100', unit: 'meter' },
      surfaceWidth: { value: '100', unit: 'meter' },
    };
    const evaluation = evaluateValid('tile-count', inputs);
    expect(evaluation.getVisuals?.()).toMatchObject([{ title: { key: 'labels.layoutCorner' } }]);
  });

  it('rejects a box price without a box size', () => {
    expect(evaluateErrors('tile-count', { ...EXAMPLE, pricePerBox: '30' })).toEqual({
      tilesPerBox: 'boxSizeRequired',
    });
  });
});
