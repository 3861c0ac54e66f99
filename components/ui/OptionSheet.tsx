import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { filterByQuery } from '@/lib/search/filter-by-query';
import { AppText } from './AppText';
import { Divider } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SectionLabel } from './SectionLabel';
import { Sheet } from './Sheet';

export type SheetOption<Id extends string = string> = {
  id: Id;
  label: string;
  detail?: string;
  /** Right-aligned, such as a unit's symbol. */
  value?: string;
  leading?: ReactNode;
  /** Further words that the search matches. */
  keywords?: string;
  /** Consecutive options of a group stand under its heading. */
  group?: string;
};

type Props<Id extends string> = {
  title: string;
  options: SheetOption<Id>[];
  /** What the search runs over; defaults to `options`. */
  searchOptions?: SheetOption<Id>[];
  /** Opens with the keyboard, for a sheet that was opened in order to search. */
  focusesSearch?: boolean;
  selectedId?: string;
  onSelect: (id: Id) => void;
  onClose: () => void;
};

const MAX_UNSEARCHED_OPTION_COUNT = 12;

function getSearchTexts({ label, value, detail, keywords }: SheetOption): (string | undefined)[] {
  return [label, value, detail, keywords];
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Id extends string>(props: Props<Id>): ReactNode {
  const { title, options, searchOptions = options, selectedId, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const shownOptions = isSearching ? filterByQuery(searchOptions, query, getSearchTexts) : options;

  function renderOption(option: SheetOption<Id>, index: number): ReactNode {
    const isSelected = option.id === selectedId;
    const heading = !isSearching && option.group !== shownOptions[index - 1]?.group && option.group;
    return (
      <View key={`${option.group} ${option.id}`}>
        {heading ? (
          <View style={styles.heading}>
            <SectionLabel text={heading} />
          </View>
        ) : (
          index > 0 && <Divider />
        )}
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={option.label}
          titleColor={isSelected ? 'accent' : 'text'}
          subtitle={option.detail}
          value={option.value}
          leading={option.leading}
          trailing={isSelected ? <Icon name="checkmark-circle" size={22} color="accent" /> : null}
          onPress={() => {
            onClose();
            onSelect(option.id);
          }}
        />
      </View>
    );
  }

  if (searchOptions.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>{options.map(renderOption)}</View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} size="full">
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('search')}
        autoFocus={props.focusesSearch}
      />
      <BottomSheetFlatList
        data={shownOptions}
        keyExtractor={(option: SheetOption<Id>) => `${option.group} ${option.id}`}
        renderItem={({ item, index }: { item: SheetOption<Id>; index: number }) => (
          <>{renderOption(item, index)}</>
        )}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.noMatches}>
            {t('noMatches', { query })}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md },
  noMatches: { textAlign: 'center', padding: SPACING.xl },
});
