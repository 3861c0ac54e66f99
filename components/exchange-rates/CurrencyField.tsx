import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { AppDialog } from '@/components/ui/AppDialog';
import { useFormatter } from '@/context/preferences';
import { formatCurrencyLabel } from '@/lib/currency/describe-rate';
import { normalizeCurrencyCode } from '@/lib/currency/currency-codes';
import { CurrencyPicker } from './CurrencyPicker';

const OTHER_CODE_ID = 'otherCode';

function OtherCodeDialog({
  onSelect,
  onClose,
}: {
  onSelect: (code: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('converters');
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const code = normalizeCurrencyCode(text);

  function submitCode(): void {
    setIsSubmitted(true);
    if (!code) return;
    onClose();
    onSelect(code);
  }

  return (
    <AppDialog
      title={t('editor.otherCodeTitle')}
      confirm={{ label: t('editor.useCode'), onPress: submitCode }}
      isDismissable={text === ''}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        isCode
        label={t('editor.code')}
        hint={t('editor.otherCodeDetail')}
        error={isSubmitted && !code ? t('editor.errors.invalidCode') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
    </AppDialog>
  );
}

type Props = {
  label: string;
  /** Empty until one is chosen. */ code: string;
  error?: string;
  onChange: (code: string) => void;
};

/** Chooses a listed currency or any other three-letter code. */
export function CurrencyField({ label, code, error, onChange }: Props): ReactNode {
  const { t } = useTranslation('converters');
  const formatter = useFormatter();
  const { closeKeypad } = useKeypad();
  const [overlay, setOverlay] = useState<'picker' | 'otherCode'>();
  const closeOverlay = (): void => setOverlay(undefined);
  return (
    <>
      <SelectField
        label={label}
        error={error}
        valueText={code === '' ? t('editor.choose') : formatCurrencyLabel(code, formatter)}
        isPlaceholder={code === ''}
        onPress={() => {
          closeKeypad();
          setOverlay('picker');
        }}
      />
      {overlay === 'picker' && (
        <CurrencyPicker
          title={label}
          selectedId={code}
          leadingOptions={[
            { id: OTHER_CODE_ID, label: t('editor.otherCode'), detail: t('editor.otherCodeDetail') },
          ]}
          onSelect={(id) => (id === OTHER_CODE_ID ? setOverlay('otherCode') : onChange(id))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'otherCode' && <OtherCodeDialog onSelect={onChange} onClose={closeOverlay} />}
    </>
  );
}
