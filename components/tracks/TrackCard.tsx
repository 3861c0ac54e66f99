import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useCardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { NO_VALUE_SEGMENTS, ValueText } from '@/components/ui/ValueText';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import { NO_BREAK_SPACE } from '@/lib/numbers/number-symbols';
import { getGoalProgress } from '@/lib/tracks/goal';
import { getTrackStyle, type TrackSummary } from '@/lib/tracks/track';
import { EntrySheet, type EntryTarget } from './EntrySheet';
import { QuickAddButtons } from './QuickAddButtons';
import { useTrackTexts } from './use-track-texts';
import { WeekSparkline } from './WeekSparkline';

export function TrackCard({ summary }: { summary: TrackSummary }): ReactNode {
  const { track, today, currentStreak } = summary;
  const { t } = useTranslation(['tracks', 'common']);
  const { surface } = useCardStyles();
  const styles = useStyles();
  const texts = useTrackTexts(track);
  const [entryTarget, setEntryTarget] = useState<EntryTarget>();
  const { icon, isMeasurement } = getTrackStyle(track);
  const { status, ratio } = getGoalProgress(track, today.value);
  const valueSegments =
    today.value === undefined ? NO_VALUE_SEGMENTS : [{ text: texts.formatValue(today.value), isUnit: false }];
  const goalSegment = { text: ` /${NO_BREAK_SPACE}${texts.formatAmount(track.goal)}`, isUnit: true };
  const streakText = t('days', { count: currentStreak });
  const streakColor = currentStreak > 0 ? 'warning' : 'secondaryText';

  return (
    <View testID="track-card" style={surface}>
      <Touchable
        label={`${texts.name}, ${texts.formatStatus(today.value)}. ${texts.formatChartSummary(summary.recentDays)}`}
        onPress={() => router.push(`/track/${track.id}`)}
        style={styles.header}
      >
        <IconTile icon={icon} size={44} />
        <View style={styles.texts}>
          <AppText variant="strong">{texts.name}</AppText>
          <ValueText testID="track-value" variant="title" segments={[...valueSegments, goalSegment]} />
        </View>
        <WeekSparkline summary={summary} />
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.progress}>
          <View aria-hidden style={styles.bar}>
            <View
              style={[styles.fill, status === 'exceeded' && styles.exceeded, { width: `${ratio * 100}%` }]}
            />
          </View>
          <View style={styles.captions}>
            <View
              accessible
              aria-label={t('common:labeledValue', { label: t('detail.currentStreak'), value: streakText })}
              style={styles.streak}
            >
              <Icon name="flame" size={14} color={streakColor} />
              <AppText variant="label" color={streakColor}>
                {streakText}
              </AppText>
            </View>
            <AppText variant="caption" color="secondaryText" style={styles.status}>
              {texts.formatStatus(today.value)}
            </AppText>
          </View>
        </View>
        <View style={styles.buttons}>
          {!isMeasurement && <QuickAddButtons summary={summary} variant="tinted" maxCount={1} />}
          <Button
            variant="tinted"
            text={t('entry.log')}
            label={t('entry.logTrack', { name: texts.name })}
            onPress={() => setEntryTarget(today)}
          />
        </View>
      </View>
      {entryTarget && (
        <EntrySheet track={track} target={entryTarget} onClose={() => setEntryTarget(undefined)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  texts: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  progress: { flex: 1, minWidth: 96, gap: 6, marginRight: SPACING.xs, paddingTop: SPACING.xs },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  exceeded: { backgroundColor: colors.error },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  status: { flexShrink: 1 },
}));
