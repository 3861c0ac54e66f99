import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TabHeader } from '@/components/ui/TabHeader';
import { APP_VERSION } from '@/constants/app-version';
import { AccentProvider } from '@/context/theme-context';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { RegionSettings } from './RegionSettings';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <ScreenLayout>
      <TabHeader title={t('common:tabs.settings')} />
      <ScrollContent>
        <SectionLabel text={t('appearance')} />
        <ThemePicker />
        <SectionLabel text={t('region')} />
        <RegionSettings />
        <SectionLabel text={t('yourData')} />
        <ListCard>
          <AccentProvider accentId="software">
            <ListRow
              title={t('privacyTitle')}
              subtitle={t('privacyDescription')}
              icon="lock-closed-outline"
            />
          </AccentProvider>
          <DeleteAllDataRow />
        </ListCard>
        <AppText variant="caption" color="secondaryText" style={styles.version}>
          {t('version', { version: APP_VERSION })}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
