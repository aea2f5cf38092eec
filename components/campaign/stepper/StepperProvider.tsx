import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useSaveStep } from '@/hooks/campaign/useSaveStep';
import { StepperContext, type StepperActions } from '@/hooks/campaign/useStepperSheet';
import { useRecords } from '@/hooks/data/useRecords';
import { useServices } from '@/hooks/data/useServices';
import { describeStepChange, needsAnswers, type StepChange } from '@/lib/domain/campaign/stepChange';

import { ReopenSheet } from './ReopenSheet';
import { StepperSheet } from './StepperSheet';
import { StepPromptSheet } from './StepPromptSheet';

interface OpenSheet {
  campaignId: string;
  /** Null while the sheet shows the stepper itself. */
  change: StepChange | null;
}

/** Owns the stepper's sheets, so that they outlive the row that opened them when a step moves that row. */
export function StepperProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const saveStep = useSaveStep();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const sheetCampaign = useRecords((records) => sheet && records.campaign.get(sheet.campaignId));

  const actions = useMemo<StepperActions>(
    () => ({
      openStepperSheet: (campaignId) => setSheet({ campaignId, change: null }),
      requestStep(campaignId, step) {
        const { records } = services.records.getState();
        const campaign = records.campaign.get(campaignId);
        if (!campaign) return;
        const change = describeStepChange(records, campaign, step);
        if (needsAnswers(change)) return setSheet({ campaignId, change });
        setSheet(null);
        void saveStep(campaignId, step);
      },
    }),
    [saveStep, services],
  );

  function renderSheet(): ReactElement | null {
    if (!sheet || !sheetCampaign) return null;
    const { campaignId, change } = sheet;
    const onDismiss = (): void => setSheet(null);
    if (change === null) {
      return (
        <StepperSheet
          campaign={sheetCampaign}
          onSelect={(step) => actions.requestStep(campaignId, step)}
          onDismiss={onDismiss}
        />
      );
    }
    if (change.settlementsToReopen.length > 0) return <ReopenSheet change={change} onDismiss={onDismiss} />;
    return <StepPromptSheet change={change} onDismiss={onDismiss} />;
  }

  return (
    <StepperContext value={actions}>
      {children}
      {renderSheet()}
    </StepperContext>
  );
}
