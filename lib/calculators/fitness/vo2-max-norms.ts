import type { Sex } from '../formulas/body-inputs';

/** The 25th, 50th, 75th and 90th percentile of VO₂ max in mL/kg/min. */
export type Percentiles = [number, number, number, number];

/** From the FRIEND registry (Kaminsky et al. 2015), by decade from the twenties to the seventies. */
const PERCENTILES_BY_DECADE: Record<Sex, Percentiles[]> = {
  male: [
    [40.1, 48.0, 55.2, 61.8],
    [35.9, 42.4, 49.2, 56.5],
    [31.9, 37.8, 45.0, 52.1],
    [27.1, 32.6, 39.7, 45.6],
    [23.7, 28.2, 34.5, 40.3],
    [20.4, 24.4, 30.4, 36.6],
  ],
  female: [
    [30.5, 37.6, 44.7, 51.3],
    [25.3, 30.2, 36.1, 41.4],
    [22.1, 26.7, 32.4, 38.4],
    [19.9, 23.4, 27.6, 32.0],
    [17.2, 20.0, 23.8, 27.0],
    [15.6, 18.3, 20.8, 23.1],
  ],
};
const FIRST_AGE = 20;
const LAST_AGE = 79;

/** An age outside the registry's range takes the nearest decade. */
export function getPercentiles(sex: Sex, age: number): Percentiles {
  const clampedAge = Math.min(Math.max(age, FIRST_AGE), LAST_AGE);
  return PERCENTILES_BY_DECADE[sex][Math.floor((clampedAge - FIRST_AGE) / 10)];
}
