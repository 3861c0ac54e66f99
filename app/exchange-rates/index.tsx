import type { ReactNode } from 'react';
import { RateTableScreen } from '@/components/exchange-rates/RateTableScreen';

export default function ExchangeRatesRoute(): ReactNode {
  return <RateTableScreen />;
}
