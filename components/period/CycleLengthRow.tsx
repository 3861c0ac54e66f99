import { useState, type ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { KeypadHost } from '@/components/keypad/KeypadHost';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useMutationRunner } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { setTypicalCycleLength } from '@/lib/database/period-logs';
import { parseCycleLength } from '@/lib/period/period-history';
import { createIntegerOutput } from '@/lib/text/outputs';
import { CycleLengthField } from './CycleLengthField';
import { usePeriodContext } from './use-period-context';

type Props = { typicalCycleLength: number };

type FormProps = { control: Control<{ text: string }>; onSaved: () => void };

function CycleLengthForm({ control, onSaved }: FormProps): ReactNode {
  const { t } = useTranslation();
  const context = usePeriodContext();
  const runMutation = useMutationRunner();
  const { field } = useController({ control, name: 'text' });

  async function saveLength(): Promise<void> {
    const parsed = parseCycleLength(field.value, context.locale);
    if (!parsed.isValid) return;
    const outcome = await runMutation(setTypicalCycleLength, { typicalCycleLength: parsed.value, context });
    if (outcome.isSuccess) onSaved();
  }

  return (
    <>
      <KeypadHost isInline>
        <CycleLengthField autoFocus value={field.value} onChangeText={field.onChange} />
      </KeypadHost>
      <Button label={t('save')} onPress={saveLength} />
    </>
  );
}

function CycleLengthSheet({ typicalCycleLength, onClose }: Props & { onClose: () => void }): ReactNode {
  const { translate } = useFormatter();
  const form = useForm({ defaultValues: { text: String(typicalCycleLength) } });
  return (
    <FormSheet
      title={translate('name')}
      hasChanges={() => form.getFieldState('text').isDirty}
      onClose={onClose}
    >
      <CycleLengthForm control={form.control} onSaved={onClose} />
    </FormSheet>
  );
}

/** Shows the typical length that the forecast rests on, and opens its editor. */
export function CycleLengthRow({ typicalCycleLength }: Props): ReactNode {
  const { t } = useTranslation('period');
  const { translate, formatText } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={translate('inputs.typicalCycleLength')}
          subtitle={t('log.typicalNote')}
          value={formatText(createIntegerOutput(typicalCycleLength, { unitLabel: 'days' }))}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && (
        <CycleLengthSheet typicalCycleLength={typicalCycleLength} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
