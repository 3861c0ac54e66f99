import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard, useCardStyles } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TileGrid } from '@/components/ui/TileGrid';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { TEMPLATE_IDS, TRACK_TEMPLATES, type TemplateId } from '@/constants/track-templates';
import { usePreferences } from '@/context/preferences';
import { AccentProvider } from '@/context/theme-context';
import { createTemplateSettings, getTrackStyle } from '@/lib/tracks/track';
import { useTrackTexts } from './use-track-texts';

type Props = {
  /** `templateId` is undefined for a blank track. */ onSelect: (templateId?: TemplateId) => void;
};

function TemplateTile({ id, onSelect }: Props & { id: TemplateId }): ReactNode {
  const { t } = useTranslation('tracks');
  const { measurementSystem, currencyCode } = usePreferences();
  const { surface } = useCardStyles();
  const settings = createTemplateSettings({ id, measurementSystem }, currencyCode);
  const { name, formatAmount } = useTrackTexts(settings);
  const goalText = t(`goal.${settings.direction}`, { amount: formatAmount(settings.goal) });
  return (
    <Touchable label={`${name}, ${goalText}`} onPress={() => onSelect(id)} style={[surface, styles.tile]}>
      <View style={styles.heading}>
        <AccentProvider accentId={TRACK_TEMPLATES[id].accentId}>
          <IconTile icon={TRACK_TEMPLATES[id].icon} size={32} />
        </AccentProvider>
        <FittedText variant="strong" text={name} style={styles.name} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {goalText}
      </AppText>
    </Touchable>
  );
}

/** The ways to start a track: blank, or from one of the templates. */
export function TemplateGrid({ onSelect }: Props): ReactNode {
  const { t } = useTranslation('tracks');
  return (
    <>
      <ListCard>
        <ListRow
          icon={getTrackStyle({}).icon}
          title={t('list.blankTrack')}
          subtitle={t('list.blankDescription')}
          onPress={() => onSelect()}
        />
      </ListCard>
      <SectionLabel text={t('list.templatesTitle')} />
      <TileGrid>
        {TEMPLATE_IDS.map((id) => (
          <TemplateTile key={id} id={id} onSelect={onSelect} />
        ))}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md, gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
