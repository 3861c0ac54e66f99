import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useFormatter } from '@/context/preferences';
import type { FormValue } from '@/lib/calculators/form-values';
import type { NumberInput, QuantityInput } from '@/lib/calculators/inputs/input';

type Props = {
  input: NumberInput<unknown> | QuantityInput<unknown>;
  value: FormValue | undefined;
  onSelect: (value: FormValue) => void;
};

export function ShortcutChips({ input, value, onSelect }: Props): ReactNode {
  const { formatText, locale } = useFormatter();
  return (
    <ChipGroup>
      {input.shortcuts?.map((shortcut, index) => {
        const label = shortcut.label ?? input.describe(shortcut.value);
        const formValue = input.toFormValue?.(shortcut.value, locale) ?? shortcut.value;
        return (
          <Chip
            key={index}
            label={label ? formatText(label) : ''}
            isSelected={JSON.stringify(formValue) === JSON.stringify(value)}
            onPress={() => onSelect(formValue)}
          />
        );
      })}
    </ChipGroup>
  );
}
