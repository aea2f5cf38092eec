import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ControlledTimeField } from '@/components/ui/form/ControlledFields';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useRecords } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { createVisit } from '@/lib/domain/campaign/campaignEdits';
import { getFormRelativeDeadline } from '@/lib/domain/campaign/campaignFormSchema';
import { isOutsideVisitWindow } from '@/lib/domain/campaign/scheduleWarnings';
import { formatVisitConflicts } from '@/lib/i18n/campaignLabels';
import { listVisitShortcuts } from '@/lib/i18n/dateShortcuts';

import { CampaignDateField } from './dateFields';

export function VisitDateField({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const [visitDate, visitWindowStart, visitWindowEnd] = useWatch({
    control: form.methods.control,
    name: ['visitDate', 'visitWindowStart', 'visitWindowEnd'],
  });
  const isOutsideWindow = isOutsideVisitWindow({ visitWindowStart, visitWindowEnd }, visitDate);
  const hasWindow = visitWindowStart !== null || visitWindowEnd !== null;

  /** Clearing the visit also clears the deadline that followed from it. `visitDate` is the previous value. */
  function updateRelativeDeadline(): void {
    const values = form.methods.getValues();
    const deadline = getFormRelativeDeadline(values, form.deliveryDate);
    const wasRelative =
      values.deadline === getFormRelativeDeadline({ ...values, visitDate }, form.deliveryDate);
    if (deadline !== null || wasRelative) form.methods.setValue('deadline', deadline, { shouldDirty: true });
  }

  return (
    <CampaignDateField
      form={form}
      name="visitDate"
      labelTone="visit"
      placeholder={hasWindow ? t('agenda.needsBooking') : undefined}
      shortcuts={listVisitShortcuts(t, today)}
      warning={isOutsideWindow ? t('campaignDetail.outsideWindow') : undefined}
      onChange={updateRelativeDeadline}
    />
  );
}

export function VisitTimeField({ form }: { form: CampaignForm }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { control } = form.methods;
  const [date, time] = useWatch({ control, name: ['visitDate', 'visitTime'] });
  const conflicts = formatVisitConflicts(translator, useRecords(), {
    id: form.campaignId,
    ...createVisit(date, time),
  });
  return (
    <ControlledTimeField
      control={control}
      name="visitTime"
      label={t('campaignField.visitTime')}
      labelTone="visit"
      placeholder={t('campaignForm.allDay')}
      warning={conflicts}
    />
  );
}
