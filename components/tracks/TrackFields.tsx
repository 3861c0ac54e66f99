import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { GoalDirection } from '@/constants/track-templates';
import { usePreferences } from '@/context/preferences';
import type { TrackSettings } from '@/lib/tracks/track';
import type { TrackFormValues } from '@/lib/tracks/track-form';
import { getValueEcho } from '@/lib/tracks/track-value';
import { LinkedCalculatorField } from './LinkedCalculatorField';

type Props = { form: UseFormReturn<TrackFormValues, unknown, TrackSettings>; isExistingTrack: boolean };

const DIRECTIONS: GoalDirection[] = ['atLeast', 'atMost'];

export function TrackFields({ form: { control, trigger }, isExistingTrack }: Props): ReactNode {
  const { t } = useTranslation('tracks');
  const { locale } = usePreferences();
  const name = useController({ control, name: 'name' });
  const unit = useController({ control, name: 'unit' });
  const goal = useController({ control, name: 'goal' });
  const direction = useController({ control, name: 'direction' });
  const calculatorId = useController({ control, name: 'calculatorId' });

  function changeDirection(newDirection: GoalDirection): void {
    direction.field.onChange(newDirection);
    if (goal.field.value !== '') void trigger('goal');
  }

  return (
    <Card>
      <TextField
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
      />
      <TextField
        isCode
        label={t('editor.unit')}
        placeholder={t('editor.unitPlaceholder')}
        value={unit.field.value}
        error={unit.fieldState.error?.message}
        hint={isExistingTrack && unit.fieldState.isDirty ? t('editor.unitHint') : undefined}
        onChangeText={unit.field.onChange}
      />
      <FieldFrame label={t('editor.direction')}>
        <SegmentedControl
          label={t('editor.direction')}
          options={DIRECTIONS.map((id) => ({ id, label: t(`editor.${id}`) }))}
          selectedId={direction.field.value}
          onSelect={changeDirection}
        />
      </FieldFrame>
      <NumberField
        label={t('editor.dailyGoal')}
        value={goal.field.value}
        suffix={unit.fieldState.error ? undefined : unit.field.value.trim()}
        error={goal.fieldState.error?.message}
        echo={getValueEcho(goal.field.value, locale)}
        onChangeText={goal.field.onChange}
      />
      <LinkedCalculatorField calculatorId={calculatorId.field.value} onChange={calculatorId.field.onChange} />
    </Card>
  );
}
