import { router } from 'expo-router';

/** `inputs` is JSON of stored values. With `trackId`, saving offers to log the result in that track. */
type Parameters = { resultId?: string; inputs?: string; trackId?: string };

export function openCalculator(calculatorId: string, parameters?: Parameters): void {
  router.push({ pathname: '/calculator/[id]', params: { id: calculatorId, ...parameters } });
}
