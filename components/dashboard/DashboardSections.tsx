import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openCalculator } from '@/components/catalog/open-calculator';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { useProgressiveList } from '@/components/ui/Deferred';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TileGrid } from '@/components/ui/TileGrid';
import { CATEGORIES, SECTION_IDS, type SectionId } from '@/constants/categories';
import { BRAND_ACCENT_ID } from '@/constants/colors';
import { SPACING } from '@/constants/tokens';
import { useCalculatorFormatter } from '@/context/preferences';
import { AccentProvider } from '@/context/theme-context';
import { groupCardsBySection } from '@/lib/dashboard/sections';
import type { Dashboard, DashboardCard } from '@/lib/database/dashboard-cards';
import type { SavedResult } from '@/lib/results/saved-result';
import { ResultCard } from './ResultCard';

type InsightSectionId = Exclude<SectionId, 'more'>;

const INITIAL_CARD_COUNT = 4;

const SUGGESTED_CALCULATOR_IDS: Record<InsightSectionId, string> = {
  health: 'body-mass-index',
  fitness: 'pace',
  finance: 'budget',
  vehicle: 'fuel-economy',
  home: 'mortgage',
};

function useInsightText(result: SavedResult | undefined): string | undefined {
  const { hasTranslation, formatText } = useCalculatorFormatter(
    result?.calculatorId ?? '',
    result?.currencyCode,
  );
  const insight = result?.captions.insight;
  return insight && hasTranslation(insight.key, 1) ? formatText(insight) : undefined;
}

type SectionProps = { sectionId: SectionId; cards: DashboardCard[]; newestResult?: SavedResult };

function CardSection({ sectionId, cards, newestResult }: SectionProps): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const insightText = useInsightText(newestResult);
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="section">
          {sectionId === 'more' ? t('moreSection') : t(`common:categories.${sectionId}`)}
        </AppText>
        {insightText ? (
          <View style={styles.insight}>
            <AccentProvider accentId={sectionId === 'more' ? BRAND_ACCENT_ID : sectionId}>
              <Icon name="sparkles" size={15} color="accent" />
            </AccentProvider>
            <AppText variant="label" style={styles.insightText}>
              {insightText}
            </AppText>
          </View>
        ) : null}
      </View>
      <TileGrid fillsLastRow>
        {cards.map((card, index) => (
          <ResultCard
            key={card.calculatorId}
            card={card}
            isWide={index === cards.length - 1 && index % 2 === 0}
          />
        ))}
      </TileGrid>
    </View>
  );
}

/** A section without cards: its insight, or else a calculator to start with. */
function CompactSection({
  sectionId,
  newestResult,
}: {
  sectionId: InsightSectionId;
  newestResult?: SavedResult;
}): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const insightText = useInsightText(newestResult);
  const suggestedId = SUGGESTED_CALCULATOR_IDS[sectionId];
  const { translate } = useCalculatorFormatter(suggestedId);
  return (
    <AccentProvider accentId={sectionId}>
      <ListRow
        icon={CATEGORIES[sectionId].icon}
        title={t(`common:categories.${sectionId}`)}
        subtitle={insightText ?? t('startWith', { name: translate('name') })}
        onPress={() =>
          newestResult && insightText
            ? openCalculator(newestResult.calculatorId, { resultId: newestResult.id })
            : openCalculator(suggestedId)
        }
      />
    </AccentProvider>
  );
}

export function DashboardSections({
  dashboard: { cards, newestResultBySection },
}: {
  dashboard: Dashboard;
}): ReactNode {
  const orderedCards = groupCardsBySection(cards).flatMap((section) => section.cards);
  const shownCards = useProgressiveList(orderedCards, INITIAL_CARD_COUNT);
  const sections = groupCardsBySection(shownCards);
  const compactSectionIds = SECTION_IDS.filter((id) => id !== 'more').filter(
    (id) => !sections.some((section) => section.sectionId === id),
  );
  return (
    <>
      {sections.map((section) => (
        <CardSection
          key={section.sectionId}
          {...section}
          newestResult={newestResultBySection[section.sectionId]}
        />
      ))}
      {compactSectionIds.length > 0 && shownCards.length === cards.length && (
        <ListCard>
          {compactSectionIds.map((id) => (
            <CompactSection key={id} sectionId={id} newestResult={newestResultBySection[id]} />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 2 },
  insight: { flexDirection: 'row', gap: SPACING.xs, marginTop: 2 },
  insightText: { flex: 1, fontSize: 14 },
});
