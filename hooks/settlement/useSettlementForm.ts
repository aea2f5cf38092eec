import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useServices } from '@/hooks/data/useServices';
import { useToday } from '@/hooks/data/useToday';
import { navigateBack } from '@/hooks/ui/navigateBack';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { DateString } from '@/lib/domain/dates';
import type { Campaign, Edit, Settlement, SettlementStatus } from '@/lib/domain/records';
import {
  planSettlementUpdate,
  settlementFormSchema,
  suggestNewSettlement,
  type EditableSettlementFields,
  type SettlementFormValues,
} from '@/lib/domain/settlement/settlementForm';
import { listCampaignSettlements } from '@/lib/domain/settlement/settlements';
import { formatNumber } from '@/lib/i18n/formatters';

export type SettlementFormControl = Control<SettlementFormValues, unknown, EditableSettlementFields>;

export interface SettlementForm {
  control: SettlementFormControl;
  isSaving: boolean;
  /** These two keep the status paid exactly when there is a paid date. */
  selectStatus(status: SettlementStatus): void;
  followPaidDate(paidDate: DateString | null): void;
  saveSettlement(): Promise<void>;
  deleteSettlement(): Promise<void>;
}

function toFormValues(fields: EditableSettlementFields, isNew: boolean): SettlementFormValues {
  const { type, amount, expectedDate, paidDate, status, withholdingType, netAmount } = fields;
  return {
    type,
    amount: isNew && amount === 0 ? '' : formatNumber(amount),
    expectedDate,
    paidDate,
    status,
    withholdingType,
    netAmount: netAmount === null ? '' : formatNumber(netAmount),
  };
}

/** Edits `settlement`, or adds one to `campaign` when it is undefined. Later syncs do not change the form's values. */
export function useSettlementForm(campaign: Campaign, settlement: Settlement | undefined): SettlementForm {
  const { t, formatAmount } = useTranslator();
  const { createId } = useServices().dependencies;
  const today = useToday();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const siblings = useRecords((records) => listCampaignSettlements(records, campaign.id));
  const [id] = useState(() => settlement?.id ?? createId());
  const [initialFields] = useState(() => settlement ?? suggestNewSettlement(campaign, siblings));

  const { control, formState, getValues, setValue, handleSubmit } = useForm<
    SettlementFormValues,
    unknown,
    EditableSettlementFields
  >({
    resolver: zodResolver(settlementFormSchema),
    defaultValues: toFormValues(initialFields, !settlement),
    mode: 'onTouched',
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    allowLeaving();
    navigateBack();
  }

  function selectStatus(status: SettlementStatus): void {
    const paidDate = status === 'paid' ? (getValues('paidDate') ?? initialFields.paidDate ?? today) : null;
    setValue('status', status, { shouldDirty: true });
    setValue('paidDate', paidDate, { shouldDirty: true });
  }

  function followPaidDate(paidDate: DateString | null): void {
    const unpaidStatus = initialFields.status === 'paid' ? 'pending' : initialFields.status;
    setValue('status', paidDate === null ? unpaidStatus : 'paid', { shouldDirty: true });
  }

  const saveSettlement = handleSubmit(async (fields) => {
    const edits: Edit[] = settlement
      ? planSettlementUpdate(id, initialFields, fields)
      : [{ entity: 'settlement', id, operation: 'upsert', fields: { ...fields, campaignId: campaign.id } }];
    const options = { message: t('settlementEditor.saved'), canUndo: true };
    if (edits.length === 0 || (await saveEdits(edits, options))) closeEditor();
  });

  async function deleteSettlement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settlementEditor.deleteTitle'),
      message: t('settlementEditor.deleteMessage', { amount: formatAmount(settlement?.amount ?? 0) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Closing first keeps the "not found" state from showing during the transition.
    closeEditor();
    await saveEdits([{ entity: 'settlement', id, operation: 'delete' }], {
      message: t('settlementEditor.deleted'),
    });
  }

  return {
    control,
    isSaving: formState.isSubmitting,
    selectStatus,
    followPaidDate,
    saveSettlement,
    deleteSettlement,
  };
}
