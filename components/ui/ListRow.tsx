import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/app-theme';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Partial<Omit<TouchableProps, 'children' | 'style'>> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Drawn on a tinted tile. */
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; pass null for none. */
  trailing?: ReactNode;
};

/** A row of a ListCard. It is pressable when it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  ...props
}: Props): ReactNode {
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />;
  const content = (
    <>
      {icon ? <IconTile icon={icon} size={38} /> : leading}
      <View style={styles.texts}>
        <AppText variant="strong" color={titleColor} style={styles.title}>
          {title}
        </AppText>
        {value ? (
          <AppText color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} {...props} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 52, paddingVertical: 10 },
  // A value that does not fit beside the title moves under it.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  subtitle: { width: '100%' },
});
