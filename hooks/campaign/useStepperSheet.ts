import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/ui/useRequiredContext';
import type { CampaignStep } from '@/lib/domain/records';

export interface StepperActions {
  openStepperSheet(campaignId: string): void;
  /** Moves the campaign to `step`, after asking in a sheet for whatever that step needs. */
  requestStep(campaignId: string, step: CampaignStep): void;
}

export const StepperContext = createContext<StepperActions | null>(null);

export function useStepperSheet(): StepperActions['openStepperSheet'] {
  return useRequiredContext(StepperContext, 'StepperProvider').openStepperSheet;
}

export function useStepRequest(): StepperActions['requestStep'] {
  return useRequiredContext(StepperContext, 'StepperProvider').requestStep;
}
