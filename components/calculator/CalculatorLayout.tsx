import { useDeferredValue, useState, type ReactNode } from 'react';
import { FormScrollView } from '@/components/form/FormScrollView';
import { KeypadHost } from '@/components/keypad/KeypadHost';
import { AfterFirstFrame, Deferred } from '@/components/ui/Deferred';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useEvaluation } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { useLastInputsWriter } from '@/context/use-last-inputs-writer';
import { CalculatorFooter } from './CalculatorFooter';
import { CompactResultBar } from './CompactResultBar';
import { ShareActions } from './ShareActions';

type Props = {
  /** The scroll offset at which the result's value leaves the screen and the compact bar takes over. */
  resultOffset?: number;
  /** Set when the inputs come from their own table: they are neither remembered nor reset. */
  hasStoredInputs?: boolean;
  children: ReactNode;
};

const DEFAULT_RESULT_OFFSET = 44;

function LastInputsWriter(): ReactNode {
  useLastInputsWriter();
  return null;
}

function ResultAnnouncer(): ReactNode {
  const { formatText } = useFormatter();
  const evaluation = useDeferredValue(useEvaluation());
  const output = evaluation.status === 'ok' ? evaluation.outputs[evaluation.primaryKey] : undefined;
  useAnnouncement(output ? formatText(output) : '');
  return null;
}

/** The frame of every calculator screen: header, scrolling body, compact result, footer and keypad. */
export function CalculatorLayout(props: Props): ReactNode {
  const { resultOffset = DEFAULT_RESULT_OFFSET, hasStoredInputs = false, children } = props;
  const { translate } = useFormatter();
  const [isResultHidden, setIsResultHidden] = useState(false);
  return (
    <ScreenLayout>
      <KeypadHost>
        <StackHeader title={translate('name')}>
          <AfterFirstFrame>
            <ShareActions />
          </AfterFirstFrame>
        </StackHeader>
        <FormScrollView
          overlay={isResultHidden && <CompactResultBar />}
          onScrollOffsetChange={(offset) => setIsResultHidden(offset > resultOffset)}
        >
          {children}
          <Deferred>
            <CalculatorFooter hasReset={!hasStoredInputs} />
            <ResultAnnouncer />
          </Deferred>
          {!hasStoredInputs && <LastInputsWriter />}
        </FormScrollView>
      </KeypadHost>
    </ScreenLayout>
  );
}
