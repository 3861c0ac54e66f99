import type { ReactNode } from 'react';
import { BitGridView } from '@/components/charts/BitGridView';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { toggleInputBit } from '@/lib/calculators/software/binary-hex';
import type { BitEditorDiagram } from '@/lib/calculators/software/diagrams';

export function BitEditorView({ visual: { grid } }: { visual: BitEditorDiagram }): ReactNode {
  const { store, setFormValues } = useCalculatorSession();
  const { locale } = useFormatter();

  function toggleBit(indexFromLeft: number): void {
    const bitIndex = grid.rows[0].bits.length - 1 - indexFromLeft;
    const inputValue = toggleInputBit(store.getState().formValues, bitIndex, locale);
    if (inputValue !== undefined) setFormValues({ inputValue });
  }

  return <BitGridView visual={grid} onToggleBit={toggleBit} />;
}
