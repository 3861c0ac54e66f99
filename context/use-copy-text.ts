import { useTranslation } from 'react-i18next';
import { useServices } from './services';
import { showSnackbar } from './snackbar';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => void {
  const { copyText } = useServices();
  const { t } = useTranslation();
  return (text) => {
    copyText(text).then(
      () => showSnackbar(t('copied')),
      () => showSnackbar(t('errors.copyFailed')),
    );
  };
}
