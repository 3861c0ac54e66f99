import { Decimal } from '@/lib/numbers/decimal';
import type { TrackSettings } from './track';

type Goal = Pick<TrackSettings, 'goal' | 'direction'>;

export type GoalProgress = {
  status: 'notLogged' | 'met' | 'remaining' | 'exceeded';
  /** The share of the goal that is reached or used, from 0 to 1. */
  ratio: number;
  /** The absolute difference between the value and the goal. */
  difference: number;
};

/** A day without an entry (`value` undefined) meets no goal. */
export function isGoalMet({ goal, direction }: Goal, value: number | undefined): boolean {
  if (value === undefined) return false;
  return direction === 'atLeast' ? value >= goal : value <= goal;
}

export function getGoalProgress(track: Goal, value: number | undefined): GoalProgress {
  if (value === undefined) return { status: 'notLogged', ratio: 0, difference: track.goal };
  const unmetStatus = track.direction === 'atLeast' ? 'remaining' : 'exceeded';
  return {
    status: isGoalMet(track, value) ? 'met' : unmetStatus,
    ratio: value >= track.goal ? 1 : value / track.goal,
    difference: new Decimal(value).minus(track.goal).abs().toNumber(),
  };
}
