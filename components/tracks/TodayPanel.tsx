import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { Icon } from '@/components/ui/Icon';
import { NO_VALUE_SEGMENTS, ValueText } from '@/components/ui/ValueText';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useTheme } from '@/context/theme-context';
import { getGoalProgress } from '@/lib/tracks/goal';
import { getTrackStyle, type TrackSummary } from '@/lib/tracks/track';
import { QuickAddButtons } from './QuickAddButtons';
import { useTrackArchiver } from './use-track-archiver';
import { useTrackTexts } from './use-track-texts';

const RING_SIZE = 84;
const RING_WIDTH = 9;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

function ProgressRing({ ratio, icon }: { ratio: number; icon: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...RING_PROPS} stroke={colors.gradientControlBorder} />
          {ratio > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={colors.onGradient}
              strokeLinecap="round"
              strokeDasharray={[ratio * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Icon name={icon} size={34} color="onGradient" />
    </View>
  );
}

export function TodayPanel({ summary, onLog }: { summary: TrackSummary; onLog: () => void }): ReactNode {
  const { track, today } = summary;
  const { t } = useTranslation(['tracks', 'common']);
  const { formatAmountSegments, formatStatus } = useTrackTexts(track);
  const setArchived = useTrackArchiver(track.id);
  const { status, ratio } = getGoalProgress(track, today.value);
  const trackIcon = getTrackStyle(track).icon;
  const icons = {
    notLogged: trackIcon,
    remaining: trackIcon,
    met: 'checkmark-sharp',
    exceeded: 'arrow-up',
  } as const;

  return (
    <GradientPanel style={styles.panel}>
      <View style={styles.summary}>
        <ProgressRing ratio={ratio} icon={icons[status]} />
        <View style={styles.texts}>
          <AppText variant="overline" color="onGradient">
            {t('common:today')}
          </AppText>
          <ValueText
            testID="today-value"
            variant="result"
            color="onGradient"
            segments={today.value === undefined ? NO_VALUE_SEGMENTS : formatAmountSegments(today.value)}
          />
          <AppText color="onGradient">{formatStatus(today.value)}</AppText>
        </View>
      </View>
      {track.isArchived ? (
        <>
          <AppText color="onGradient">{t('detail.archivedNote')}</AppText>
          <Button variant="gradientPrimary" label={t('editor.restore')} onPress={() => setArchived(false)} />
        </>
      ) : (
        <View style={styles.buttons}>
          <Button variant="gradientPrimary" label={t('entry.log')} onPress={onLog} style={styles.button} />
          <QuickAddButtons summary={summary} variant="gradientSecondary" style={styles.button} />
        </View>
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
