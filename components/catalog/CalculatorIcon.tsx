import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { BRAND_ACCENT_ID } from '@/constants/colors';
import { AccentProvider } from '@/context/theme-context';
import { findRegisteredCalculator } from '@/lib/calculators/registry';

/** A calculator's icon in its category's accent. An id that this version does not know gets a question mark. */
export function CalculatorIcon({ calculatorId, size }: { calculatorId: string; size?: number }): ReactNode {
  const calculator = findRegisteredCalculator(calculatorId);
  return (
    <AccentProvider accentId={calculator?.categoryId ?? BRAND_ACCENT_ID}>
      <IconTile icon={calculator?.icon ?? 'help-outline'} size={size} />
    </AccentProvider>
  );
}
