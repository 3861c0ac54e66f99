import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { getQuickAdd } from '@/lib/tracks/quick-add';
import type { TrackSummary } from '@/lib/tracks/track';
import { useEntryWriter } from './use-entry-writer';
import { useTrackTexts } from './use-track-texts';

type Props = {
  summary: TrackSummary;
  variant: ButtonVariant;
  maxCount?: number;
  style?: StyleProp<ViewStyle>;
};

/** One button a step; each writes today's new total. */
export function QuickAddButtons({ summary, maxCount, ...buttonProps }: Props): ReactNode {
  const { t } = useTranslation('tracks');
  const { name, unit, formatStep } = useTrackTexts(summary.track);
  const { addStep } = useEntryWriter(summary.track);
  const { steps, baseValue } = getQuickAdd(summary);
  return steps
    .slice(0, maxCount)
    .map((step) => (
      <Button
        key={step}
        {...buttonProps}
        text={formatStep(step)}
        label={t('entry.quickAdd', { name, step: formatStep(step), unit })}
        onPress={() => addStep(summary.today.date, step, baseValue)}
      />
    ));
}
