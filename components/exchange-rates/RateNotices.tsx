import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/context/preferences';
import { describeRate } from '@/lib/currency/describe-rate';
import type { CurrencyRate } from '@/lib/currency/find-rate';

type Props = {
  /** The row of the chosen pair, unless it is the one being edited. */
  replacedRow?: CurrencyRate;
  /** The row being edited, once another pair has been chosen. */
  keptRow?: CurrencyRate;
  /** The row of the opposite direction. */
  inverseRow?: CurrencyRate;
};

/** Says what saving does to the other rows of the table. */
export function RateNotices({ replacedRow, keptRow, inverseRow }: Props): ReactNode {
  const { t } = useTranslation('converters');
  const { formatText } = useFormatter();
  const describeRow = (row: CurrencyRate) => ({
    from: row.from,
    to: row.to,
    rate: formatText(describeRate(row)),
  });
  return (
    <>
      {replacedRow && <Notice tone="warning" text={t('editor.replacesRate', describeRow(replacedRow))} />}
      {keptRow && keptRow !== inverseRow && (
        <Notice tone="info" text={t('editor.keepsOriginal', describeRow(keptRow))} />
      )}
      {inverseRow && <Notice tone="info" text={t('editor.hasInverse', describeRow(inverseRow))} />}
    </>
  );
}
