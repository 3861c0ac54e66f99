import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import type { ContrastPreviewDiagram } from '@/lib/calculators/software/diagrams';

const SAMPLE_ICONS = ['heart', 'search', 'settings-outline'] as const;

/** The badge has the theme's colors, so it stays legible when the sample does not. */
function SampleRow({ level, children }: { level: string; children: ReactNode }): ReactNode {
  const { translate } = useFormatter();
  const styles = useStyles();
  const color = level === 'fail' ? 'error' : 'success';
  return (
    <View accessible style={styles.row}>
      <View style={styles.sample}>{children}</View>
      <View style={styles.badge}>
        <Icon name={level === 'fail' ? 'close-circle' : 'checkmark-circle'} size={16} color={color} />
        <AppText variant="label" color={color}>
          {translate(`verdicts.${level}`)}
        </AppText>
      </View>
    </View>
  );
}

export function ContrastPreviewView({ visual }: { visual: ContrastPreviewDiagram }): ReactNode {
  const { foregroundColor: color, backgroundColor, levels } = visual;
  const { translate } = useFormatter();
  const styles = useStyles();
  return (
    <View style={[useCardStyles().surface, styles.preview, { backgroundColor }]}>
      <SampleRow level={levels.normalTextLevel}>
        <AppText style={{ color }}>{translate('outputs.normalTextLevel')}</AppText>
      </SampleRow>
      <SampleRow level={levels.largeTextLevel}>
        <AppText variant="cardValue" style={{ color }}>
          {translate('outputs.largeTextLevel')}
        </AppText>
      </SampleRow>
      <SampleRow level={levels.nonTextLevel}>
        <View aria-hidden style={styles.icons}>
          {SAMPLE_ICONS.map((name) => (
            <Ionicons key={name} name={name} size={26} color={color} />
          ))}
        </View>
        <AppText variant="caption" style={{ color }}>
          {translate('outputs.nonTextLevel')}
        </AppText>
      </SampleRow>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: { padding: SPACING.lg, gap: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  sample: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xs },
  icons: { flexDirection: 'row', gap: SPACING.md },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
