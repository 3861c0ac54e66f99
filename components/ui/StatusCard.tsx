import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

type Props = {
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
};

/** An empty or failed state that says what to do next. */
export function StatusCard({ icon, illustration, title, description, action }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      {icon ? <IconTile icon={icon} size={64} /> : illustration}
      <AppText role="heading" variant="section" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {description}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 20, paddingTop: SPACING.xl, gap: SPACING.xs },
  title: { marginTop: SPACING.md },
  text: { textAlign: 'center' },
  action: { alignSelf: 'stretch', marginTop: SPACING.md },
});
