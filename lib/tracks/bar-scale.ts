import { getTrackStyle, type TrackSummary } from './track';

/** The lowest reading of a measurement is drawn at this share of the full height. */
const MEASUREMENT_FLOOR = 0.35;

/**
 * Returns a function that maps a value to a bar height from 0 to 1, with the goal always in range.
 * The scale of a measurement does not start at 0, where a week of body weights would look level.
 */
export function createBarScale({
  track,
  recentDays,
}: Pick<TrackSummary, 'track' | 'recentDays'>): (value: number) => number {
  const values = [track.goal, ...recentDays.flatMap((day) => day.value ?? [])];
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (getTrackStyle(track).isMeasurement && max > min) {
    return (value) => MEASUREMENT_FLOOR + ((1 - MEASUREMENT_FLOOR) * (value - min)) / (max - min);
  }
  return (value) => (max === 0 ? 0 : value / max);
}
