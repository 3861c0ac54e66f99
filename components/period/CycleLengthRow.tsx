import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeypadHost } from '@/components/keypad/KeypadHost';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useMutationRunner } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { setTypicalCycleLength } from '@/lib/database/period-logs';
import { parseCycleLength } from '@/lib/period/period-history';
import { createIntegerOutput } from '@/lib/text/outputs';
import { CycleLengthField } from './CycleLengthField';
import { usePeriodContext } from './use-period-context';

type Props = { typicalCycleLength: number };

function CycleLengthForm({ typicalCycleLength, onSaved }: Props & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const context = usePeriodContext();
  const runMutation = useMutationRunner();
  const [text, setText] = useState(String(typicalCycleLength));

  async function saveLength(): Promise<void> {
    const parsed = parseCycleLength(text, context.locale);
    if (!parsed.isValid) return;
    const outcome = await runMutation(setTypicalCycleLength, { typicalCycleLength: parsed.value, context });
    if (outcome.isSuccess) onSaved();
  }

  return (
    <>
      <KeypadHost isInline>
        <CycleLengthField autoFocus value={text} onChangeText={setText} />
      </KeypadHost>
      <Button label={t('save')} onPress={saveLength} />
    </>
  );
}

/** Shows the typical length that the forecast rests on, and opens its editor. */
export function CycleLengthRow({ typicalCycleLength }: Props): ReactNode {
  const { t } = useTranslation('period');
  const { translate, formatText } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = (): void => setIsEditing(false);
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
        <Sheet title={translate('name')} onClose={closeEditor}>
          <CycleLengthForm typicalCycleLength={typicalCycleLength} onSaved={closeEditor} />
        </Sheet>
      )}
    </>
  );
}
