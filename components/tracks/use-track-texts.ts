import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/context/preferences';
import { formatDate } from '@/lib/dates/format-date';
import { getGoalProgress, isGoalMet } from '@/lib/tracks/goal';
import type { TrackDay, TrackSettings } from '@/lib/tracks/track';
import { createTrackTexts, type TrackTexts } from '@/lib/tracks/track-texts';

type InterfaceTexts = TrackTexts & {
  /** "Goal: at least 2,000 mL". */
  goalLine: string;
  /** "Goal met" or "350 mL to go". */
  formatStatus: (value: number | undefined) => string;
  /** What a screen reader says instead of a chart of `days`. */
  formatChartSummary: (days: TrackDay[]) => string;
};

export function useTrackTexts(track: TrackSettings): InterfaceTexts {
  const { t } = useTranslation('tracks');
  const formatter = useFormatter();
  const texts = createTrackTexts(track, formatter);
  const goalLine = t(`goalLine.${track.direction}`, { amount: texts.formatAmount(track.goal) });

  function formatDay({ date, value }: TrackDay): string {
    const dateText = formatDate(date, formatter.locale, 'weekdayMonthDay');
    if (value === undefined) return t('chart.dayEmpty', { date: dateText });
    const key = isGoalMet(track, value) ? 'chart.dayMet' : 'chart.dayMissed';
    return t(key, { date: dateText, amount: texts.formatAmount(value) });
  }

  return {
    ...texts,
    goalLine,
    formatStatus(value) {
      const { status, difference } = getGoalProgress(track, value);
      return t(`status.${status}`, { amount: texts.formatAmount(difference) });
    },
    formatChartSummary: (days) => t('chart.summary', { goal: goalLine, days: days.map(formatDay).join(' ') }),
  };
}
