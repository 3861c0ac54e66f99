import { memo } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import type { DescribedCalculator } from '@/lib/search/calculator-search';
import { CalculatorIcon } from './CalculatorIcon';
import { openCalculator } from './open-calculator';

export const CalculatorRow = memo(function CalculatorRow({
  calculator,
}: {
  calculator: DescribedCalculator;
}) {
  return (
    <ListRow
      title={calculator.name}
      subtitle={calculator.description}
      leading={<CalculatorIcon calculatorId={calculator.id} />}
      onPress={() => openCalculator(calculator.id)}
    />
  );
});
