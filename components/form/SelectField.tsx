import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { useInputStyles } from './input-styles';

type Props = FieldTexts & {
  valueText: string;
  detail?: string;
  isPlaceholder?: boolean;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
};

/** A labelled box that shows a chosen value and opens its picker. */
export function SelectField(props: Props): ReactNode {
  const { valueText, detail, isPlaceholder, leading, icon = 'chevron-down', onPress, ...texts } = props;
  const { box, invalidBox } = useInputStyles();
  return (
    <FieldFrame {...texts}>
      <Touchable
        label={`${texts.label}, ${valueText}`}
        onPress={onPress}
        style={[box, texts.error !== undefined && invalidBox]}
      >
        {leading}
        <View style={styles.texts}>
          <AppText variant="label" color={isPlaceholder ? 'secondaryText' : 'text'} style={styles.value}>
            {valueText}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          ) : null}
        </View>
        <Icon name={icon} size={18} color="accent" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: 6 },
  value: { fontSize: 16, lineHeight: 22 },
});
