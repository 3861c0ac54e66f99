import { router } from 'expo-router';
import type { CurrencyPair } from '@/lib/currency/find-rate';

export function openRateEditor(pair?: CurrencyPair): void {
  router.push({ pathname: '/exchange-rates/edit', params: pair && { from: pair.from, to: pair.to } });
}
