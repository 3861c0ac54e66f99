import type { ReactNode } from 'react';
import { CalculatorForm } from '@/components/calculator/CalculatorForm';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { ResultDetails } from '@/components/calculator/ResultDetails';
import { ResultPanel } from '@/components/calculator/ResultPanel';
import { Button } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import type { IconName } from '@/constants/icons';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { useServices } from '@/context/services';
import type { FormValues } from '@/lib/calculators/form-values';
import { getInstantFormValues } from '@/lib/calculators/software/unix-timestamp';

type Props = { icon: IconName; labelKey: string; getChanges: (formValues: FormValues) => FormValues };

/** The general screen, with a button at the end of the form that rewrites some fields. */
function FormActionScreen({ icon, labelKey, getChanges }: Props): ReactNode {
  const { store, setFormValues } = useCalculatorSession();
  const { translate } = useFormatter();
  const applyChanges = (): void => setFormValues(getChanges(store.getState().formValues));
  return (
    <CalculatorLayout>
      <ResultPanel />
      <CalculatorForm>
        <Button variant="tinted" icon={icon} label={translate(labelKey)} onPress={applyChanges} />
      </CalculatorForm>
      <Deferred>
        <ResultDetails />
      </Deferred>
    </CalculatorLayout>
  );
}

export function UnixTimestampScreen(): ReactNode {
  const { getCurrentTime } = useServices();
  return (
    <FormActionScreen
      icon="time-outline"
      labelKey="labels.now"
      getChanges={(formValues) => getInstantFormValues(formValues, getCurrentTime().getTime())}
    />
  );
}

function swapColors({ foregroundColor, backgroundColor }: FormValues): FormValues {
  return { foregroundColor: backgroundColor, backgroundColor: foregroundColor };
}

export function ColorContrastScreen(): ReactNode {
  return <FormActionScreen icon="swap-vertical" labelKey="labels.swap" getChanges={swapColors} />;
}
