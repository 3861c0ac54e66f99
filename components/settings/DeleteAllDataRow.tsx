import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '@/components/ui/AppDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import { showSnackbar } from '@/context/snackbar';
import { AccentProvider } from '@/context/theme-context';
import { deleteAllData } from '@/lib/database/settings';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation('settings');
  const database = useDatabase();
  const { deleteExportedFiles } = useServices();
  const [step, setStep] = useState<'first' | 'second'>();

  function deleteEverything(): void {
    setStep(undefined);
    void database
      .mutate(deleteAllData, undefined)
      .then(
        () =>
          deleteExportedFiles().then(
            () => t('deleteAll.done'),
            () => t('deleteAll.filesRemain'),
          ),
        () => t('deleteAll.failed'),
      )
      .then((message) => showSnackbar(message));
  }

  return (
    <>
      <AccentProvider accentId="health">
        <ListRow
          title={t('deleteAll.action')}
          titleColor="error"
          icon="trash-outline"
          trailing={null}
          onPress={() => setStep('first')}
        />
      </AccentProvider>
      {/* The second step puts Cancel where the first had its button, so a double tap cannot delete. */}
      {step && (
        <AppDialog
          key={step}
          title={t(`deleteAll.${step}.title`)}
          description={t(`deleteAll.${step}.description`)}
          confirm={{
            label: t(`deleteAll.${step}.confirm`),
            isDestructive: true,
            onPress: step === 'first' ? () => setStep('second') : deleteEverything,
          }}
          isConfirmFirst={step === 'second'}
          onCancel={() => setStep(undefined)}
        />
      )}
    </>
  );
}
