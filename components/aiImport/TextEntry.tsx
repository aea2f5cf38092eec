import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ButtonRow } from '@/components/campaign/ButtonRow';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Notice } from '@/components/ui/Notice';
import { useAnalysisRequest } from '@/hooks/aiImport/useAnalysisRequest';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { EMPTY_ANALYSIS } from '@/lib/domain/aiImport/analysis';
import { MIN_ANALYSIS_LENGTH, prepareAnalysisText } from '@/lib/domain/aiImport/analysisText';
import { MAX_LONG_TEXT_LENGTH } from '@/lib/domain/limits';
import { formatNumber } from '@/lib/i18n/formatters';
import type { AiDraft } from '@/lib/store/aiDraftStorage';

import { AnalysisProgress } from './AnalysisProgress';
import { ImportTips } from './ImportTips';
import { TextBox } from './TextBox';

interface TextEntryProps {
  draft: AiDraft;
  notices: ReactNode;
  onChange(changes: Partial<AiDraft>): void;
  onClear(): void;
}

export function TextEntry({ draft, notices, onChange, onClear }: TextEntryProps): ReactElement {
  const { t } = useTranslator();
  const isOnline = useSyncState((sync) => sync.isOnline);
  const { isPending, failure, requestAnalysis, cancelAnalysis } = useAnalysisRequest();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { text, length, problem, isLinkWithTitle } = useMemo(
    () => prepareAnalysisText(draft.rawText),
    [draft.rawText],
  );

  async function analyseText(): Promise<void> {
    setHasSubmitted(true);
    if (problem !== null) return;
    Keyboard.dismiss();
    const analysis = await requestAnalysis(text);
    // The spans refer to the text as it was sent.
    if (analysis !== null) onChange({ rawText: text, extracted: analysis });
  }

  /** Only the most pressing message is shown. Text is not called too short while it is still being typed. */
  function renderStatus(): ReactElement | null {
    if (problem !== null && (problem !== 'tooShort' || hasSubmitted)) {
      const message = t(`aiImport.problem_${problem}`, {
        minimum: MIN_ANALYSIS_LENGTH,
        maximum: formatNumber(MAX_LONG_TEXT_LENGTH),
        excess: formatNumber(length - MAX_LONG_TEXT_LENGTH),
      });
      return <Notice severity="error" message={message} />;
    }
    const manualAction =
      problem === null
        ? {
            label: t('aiImport.enterManually'),
            onPress: () => onChange({ rawText: text, extracted: EMPTY_ANALYSIS }),
          }
        : undefined;
    if (!isOnline)
      return (
        <Notice
          severity="warning"
          icon="wifi-off"
          message={t('common.needsConnection')}
          action={manualAction}
        />
      );
    if (failure !== null)
      return <Notice severity="error" message={t(`aiImport.failure_${failure}`)} action={manualAction} />;
    return isLinkWithTitle ? <Notice severity="warning" message={t('aiImport.linkWithTitle')} /> : null;
  }

  const canRetry = isOnline && (failure === 'timeout' || failure === 'failed');
  const idleLabel = t(canRetry ? 'common.retry' : 'aiImport.analyse');
  return (
    <ScrollScreen
      title={t('aiImport.title')}
      footer={
        <>
          {renderStatus()}
          <ButtonRow
            secondary={
              isPending && <Button variant="text" label={t('common.cancel')} onPress={cancelAnalysis} />
            }
          >
            <Button
              icon={canRetry ? 'refresh' : 'creation'}
              label={isPending ? t('aiImport.analysing') : idleLabel}
              isLoading={isPending}
              isDisabled={
                !isPending && (!isOnline || length === 0 || problem === 'tooLong' || problem === 'linkOnly')
              }
              onPress={analyseText}
            />
          </ButtonRow>
        </>
      }
    >
      {notices}
      <TextBox
        draft={draft}
        length={length}
        isReadOnly={isPending}
        onChangeText={(rawText) => onChange({ rawText })}
        onClear={onClear}
      />
      {isPending ? <AnalysisProgress /> : <ImportTips />}
    </ScrollScreen>
  );
}
