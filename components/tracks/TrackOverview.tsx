import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openCalculator } from '@/components/catalog/open-calculator';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TileGrid } from '@/components/ui/TileGrid';
import { SPACING } from '@/constants/tokens';
import { useCalculatorFormatter } from '@/context/preferences';
import { findRegisteredCalculator, type RegisteredCalculator } from '@/lib/calculators/registry';
import type { TrackDetail } from '@/lib/database/tracks';
import type { TrackDay } from '@/lib/tracks/track';
import { StreakTile } from './StreakTile';
import { TodayPanel } from './TodayPanel';
import { WeekChart } from './WeekChart';

function CalculatorLink({
  calculator,
  trackId,
}: {
  calculator: RegisteredCalculator;
  trackId: string;
}): ReactNode {
  const { t } = useTranslation('tracks');
  const { translate } = useCalculatorFormatter(calculator.id);
  return (
    <ListCard>
      <ListRow
        icon={calculator.icon}
        title={translate('name')}
        subtitle={t('detail.openCalculator')}
        onPress={() => openCalculator(calculator.id, { trackId })}
      />
    </ListCard>
  );
}

/** Everything above the entries. */
export function TrackOverview({
  detail,
  onLog,
}: {
  detail: TrackDetail;
  onLog: (day: TrackDay) => void;
}): ReactNode {
  const { track, today, recentDays } = detail;
  const { t } = useTranslation('tracks');
  const calculator = track.calculatorId ? findRegisteredCalculator(track.calculatorId) : undefined;
  const yesterday = recentDays[recentDays.length - 2];
  return (
    <View style={styles.overview}>
      <TodayPanel summary={detail} onLog={() => onLog(today)} />
      <TileGrid>
        <StreakTile icon="flame" label={t('detail.currentStreak')} dayCount={detail.currentStreak} />
        <StreakTile icon="trophy" label={t('detail.bestStreak')} dayCount={detail.bestStreak} />
      </TileGrid>
      <WeekChart summary={detail} />
      {calculator && !track.isArchived && <CalculatorLink calculator={calculator} trackId={track.id} />}
      <View style={styles.entriesHeader}>
        <SectionLabel text={t('detail.entries')} />
        {!track.isArchived && (
          <Button variant="text" icon="add" label={t('detail.logPastDay')} onPress={() => onLog(yesterday)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  entriesHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 44,
    marginTop: -SPACING.sm,
  },
});
