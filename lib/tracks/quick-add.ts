import { getTemplateDefaults, getTrackStyle, type TrackSettings, type TrackSummary } from './track';
import { getTrackUnit } from './track-unit';

export type QuickAdd = {
  steps: readonly number[];
  /** The value that a step is added to on a day without an entry. */
  baseValue: number;
};

/** The smaller derived step is the largest power of ten that fits into the goal this many times. */
const MIN_STEPS_PER_GOAL = 4;

function getSteps(track: TrackSettings): readonly number[] {
  if (track.template && getTrackUnit(track).type !== 'text') {
    return getTemplateDefaults(track.template).quickAddSteps;
  }
  const step = 10 ** Math.floor(Math.log10(Math.max(track.goal / MIN_STEPS_PER_GOAL, 1)));
  return step * 5 < track.goal ? [step, step * 5] : [step];
}

/** A measurement has no steps until there is a reading to adjust. */
export function getQuickAdd({ track, latestValue }: Pick<TrackSummary, 'track' | 'latestValue'>): QuickAdd {
  const { template } = track;
  if (!template || !getTrackStyle(track).isMeasurement) return { steps: getSteps(track), baseValue: 0 };
  if (latestValue === undefined) return { steps: [], baseValue: 0 };
  return { steps: getTemplateDefaults(template).quickAddSteps, baseValue: latestValue };
}
