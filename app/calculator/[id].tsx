import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CalculatorScreen } from '@/components/calculator/CalculatorScreen';
import { LinkedTrackOffer } from '@/components/tracks/LinkedTrackOffer';

type Parameters = { id: string; resultId?: string; inputs?: string; trackId?: string };

export default function CalculatorRoute(): ReactNode {
  const { id, resultId, inputs, trackId } = useLocalSearchParams<Parameters>();
  return (
    <CalculatorScreen calculatorId={id} resultId={resultId} inputsJson={inputs}>
      {trackId ? <LinkedTrackOffer trackId={trackId} /> : null}
    </CalculatorScreen>
  );
}
