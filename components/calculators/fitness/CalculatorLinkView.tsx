import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import type { CalculatorLink } from '@/lib/calculators/fitness/diagrams';
import { getRegisteredCalculator } from '@/lib/calculators/registry';

/** Opens the other calculator with the current values of the inputs that both have. */
export function CalculatorLinkView({
  visual: { calculatorId, label, detail },
}: {
  visual: CalculatorLink;
}): ReactNode {
  const { formatText } = useFormatter();
  const { getSnapshot } = useCalculatorSession();

  function openCalculator(): void {
    router.push({
      pathname: '/calculator/[id]',
      params: { id: calculatorId, inputs: JSON.stringify(getSnapshot()?.inputs ?? {}) },
    });
  }

  return (
    <ListCard>
      <ListRow
        icon={getRegisteredCalculator(calculatorId).icon}
        title={formatText(label)}
        subtitle={formatText(detail)}
        onPress={openCalculator}
      />
    </ListCard>
  );
}
