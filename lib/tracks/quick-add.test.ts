import type { TemplateId } from '@/constants/track-templates';
import { getQuickAdd } from './quick-add';
import { createTemplateSettings, type Track } from './track';

function createUsTrack(id: TemplateId): Track {
  return { ...createTemplateSettings({ id, measurementSystem: 'us' }, 'USD'), id, isArchived: false };
}

describe('getQuickAdd', () => {
  it('uses the steps of the template in its measurement system', () => {
    expect(getQuickAdd({ track: createUsTrack('water'), latestValue: 70 })).toEqual({
      steps: [8, 16],
      baseValue: 0,
    });
  });

  it.each([
    [0, [1]],
    [3, [1]],
    [8, [1, 5]],
    [2000, [100, 500]],
  ])('derives steps from the goal %d once the unit is edited', (goal, expected) => {
    expect(getQuickAdd({ track: { ...createUsTrack('water'), unit: 'glasses', goal } }).steps).toEqual(
      expected,
    );
  });

  it('adjusts the latest reading of a measurement', () => {
    expect(getQuickAdd({ track: createUsTrack('weight'), latestValue: 160 })).toEqual({
      steps: [-0.2, 0.2],
      baseValue: 160,
    });
  });

  it('has no steps for a measurement without a reading', () => {
    expect(getQuickAdd({ track: createUsTrack('weight') }).steps).toEqual([]);
  });
});
