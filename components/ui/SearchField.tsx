import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { createStylesHook, useTheme } from '@/context/theme-context';
import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
};

const MAX_QUERY_LENGTH = 100;

export function SearchField(props: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { surface } = useCardStyles();
  const styles = useStyles();
  return (
    <View style={[surface, styles.box]}>
      <Icon name="search-outline" size={19} color="secondaryText" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={t('search')}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.secondaryText}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fonts }) => ({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: 14, borderRadius: 14 },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
