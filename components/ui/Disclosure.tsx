import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = { title: string; icon: IconName; children: ReactNode };

/** A card that shows its children only while it is expanded. */
export function Disclosure({ title, icon, children }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        leading={<Icon name={icon} color="accent" />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </ListCard>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: SPACING.md, gap: SPACING.sm } });
