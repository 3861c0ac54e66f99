/** `met` is from the Compendium of Physical Activities (2011); `sportId` is a key under `insights`. */
export const ACTIVITIES = {
  walkingSlow: { met: 3, sportId: 'walking' },
  walkingModerate: { met: 3.5, sportId: 'walking' },
  walkingBrisk: { met: 4.3, sportId: 'walking' },
  hiking: { met: 6, sportId: 'hiking' },
  stairClimbing: { met: 8.8, sportId: 'stairClimbing' },
  runningSlow: { met: 8.3, sportId: 'running' },
  runningModerate: { met: 9.8, sportId: 'running' },
  runningFast: { met: 11.8, sportId: 'running' },
  cyclingLeisure: { met: 4, sportId: 'cycling' },
  cyclingModerate: { met: 8, sportId: 'cycling' },
  cyclingFast: { met: 10, sportId: 'cycling' },
  swimmingLaps: { met: 5.8, sportId: 'swimming' },
  rowingMachine: { met: 7, sportId: 'rowing' },
  elliptical: { met: 5, sportId: 'elliptical' },
  strengthTraining: { met: 3.5, sportId: 'strengthTraining' },
  strengthTrainingVigorous: { met: 6, sportId: 'strengthTraining' },
  circuitTraining: { met: 8, sportId: 'circuitTraining' },
  aerobics: { met: 7.3, sportId: 'aerobics' },
  jumpRope: { met: 11.8, sportId: 'jumpRope' },
  yoga: { met: 2.5, sportId: 'yoga' },
  pilates: { met: 3, sportId: 'pilates' },
  soccer: { met: 7, sportId: 'soccer' },
  basketball: { met: 6.5, sportId: 'basketball' },
  tennis: { met: 7.3, sportId: 'tennis' },
};

export type ActivityId = keyof typeof ACTIVITIES;
