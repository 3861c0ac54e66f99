import { router } from 'expo-router';

type Prefill = { resultId: string } | { inputs: string };

export function openCalculator(calculatorId: string, prefill?: Prefill): void {
  router.push({ pathname: '/calculator/[id]', params: { id: calculatorId, ...prefill } });
}
