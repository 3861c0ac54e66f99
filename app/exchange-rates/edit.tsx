import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RateEditorScreen } from '@/components/exchange-rates/RateEditorScreen';

export default function ExchangeRateEditorRoute(): ReactNode {
  const { from, to, rate } = useLocalSearchParams<{ from?: string; to?: string; rate?: string }>();
  // A parameter that a link repeats arrives as an array.
  return <RateEditorScreen from={from?.toString()} to={to?.toString()} rate={rate?.toString()} />;
}
