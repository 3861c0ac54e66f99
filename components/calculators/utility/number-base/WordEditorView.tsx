import type { ReactNode } from 'react';
import { BitGridView } from '@/components/charts/BitGridView';
import { useCalculatorSession } from '@/context/calculator-session';
import { useServices } from '@/context/services';
import type { BitGrid } from '@/lib/calculators/charts';
import { formatWordBits } from '@/lib/calculators/formulas/word-size';
import type { WordEditor } from '@/lib/calculators/utility/diagrams';
import { formatNumeral } from '@/lib/number-base/numeral';
import { createWordNumeral, toggleBit } from '@/lib/number-base/word-numeral';
import { createMessage } from '@/lib/text/display-text';

export function WordEditorView({ visual: { word, sourceBase } }: { visual: WordEditor }): ReactNode {
  const { setFormValues } = useCalculatorSession();
  const { playHaptic } = useServices();
  const grid: BitGrid = {
    type: 'bitGrid',
    title: createMessage('labels.bits'),
    rows: [
      {
        bits: formatWordBits(word.value, word.bitCount),
        getBitColor: (index) => (index === 0 ? 'amber' : 'accent'),
      },
    ],
    legend: [
      { label: createMessage('labels.signBit'), color: 'amber' },
      { label: createMessage('labels.valueBits'), color: 'accent' },
    ],
  };

  function handleToggleBit(gridIndex: number): void {
    const numeral = createWordNumeral(toggleBit(word, word.bitCount - 1 - gridIndex), sourceBase);
    playHaptic('key');
    setFormValues({ numberText: formatNumeral(numeral), fromBase: String(sourceBase) });
  }

  return <BitGridView visual={grid} onToggleBit={handleToggleBit} />;
}
