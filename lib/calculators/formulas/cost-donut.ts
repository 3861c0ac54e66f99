import type { ChartColor } from '@/constants/colors';
import { sumDecimals, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput } from '@/lib/text/outputs';
import type { Donut } from '../charts';
import { createMoneyItem } from './money-charts';

type Cost = { labelKey: string; color: ChartColor; amount: Decimal };

/** Returns a donut of the costs above 0 with their total, or no visual when there are none. */
export function createCostDonuts(
  costs: readonly Cost[],
  options: Pick<Donut, 'title' | 'centerText'> = {},
): Donut[] {
  const slices = costs
    .filter(({ amount }) => amount.greaterThan(0))
    .map(({ labelKey, color, amount }) => createMoneyItem(labelKey, amount, color));
  const valueText = createMoneyOutput(sumDecimals(costs.map((cost) => cost.amount)));
  const total = { label: createMessage('labels.total'), valueText };
  return slices.length > 0 ? [{ ...options, type: 'donut', slices, total }] : [];
}
