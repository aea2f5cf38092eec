import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import {
  getDeliveryDate,
  getInitialDeadline,
  type DeadlinesByPlatform,
} from '@/lib/domain/campaign/campaignEdits';
import {
  DRAFT_DATE_FIELDS,
  getFormLayout,
  listFieldsInDisplayOrder,
  listFilledFields,
  type FieldName,
  type FormLayout,
} from '@/lib/domain/campaign/campaignFormLayout';
import {
  campaignFormSchema,
  createCampaignFormValues,
  type CampaignFormOutput,
  type CampaignFormValues,
} from '@/lib/domain/campaign/campaignFormSchema';
import type { DateString } from '@/lib/domain/dates';
import type { CampaignKind } from '@/lib/domain/records';

import { useSaveCampaign, type SaveTarget } from './useSaveCampaign';

export type CampaignFormMethods = UseFormReturn<CampaignFormValues, unknown, CampaignFormOutput>;

/** The initial values are read once, so that a sync never changes a field while the user types. */
export interface CampaignFormOptions extends SaveTarget {
  platformDeadlines?: DeadlinesByPlatform;
  /** Values kept from an earlier visit to the form. They replace those of `initialFields`. */
  restoredValues?: CampaignFormValues;
  /** An AI import draft: missing dates are flagged, and leaving does not ask, because the draft is kept. */
  isDraft?: boolean;
  onSaved(campaignId: string): void;
}

export interface CampaignForm {
  methods: CampaignFormMethods;
  layout: FormLayout;
  campaignId: string | undefined;
  /** The day from which a relative deadline counts while the campaign has no visit. */
  deliveryDate: DateString | null;
  isDraft: boolean;
  isSubmitting: boolean;
  isSaved: boolean;
  setKind(kind: CampaignKind): void;
  /** Brings a field out of "more". */
  pinField(name: FieldName): void;
  submit(): Promise<void>;
}

function createInitialValues(options: CampaignFormOptions): CampaignFormValues {
  const { campaignId, initialFields, platformDeadlines, restoredValues } = options;
  const deadline =
    campaignId === undefined ? getInitialDeadline(initialFields) : (initialFields.deadline ?? null);
  return restoredValues ?? createCampaignFormValues({ ...initialFields, deadline }, platformDeadlines);
}

/** A draft's screen already shows the notice, so `guideText` stays under "more" there. */
function listPinnedFields(values: CampaignFormValues, isDraft: boolean): FieldName[] {
  const filledFields = listFilledFields(values);
  return isDraft
    ? [...DRAFT_DATE_FIELDS, ...filledFields.filter((name) => name !== 'guideText')]
    : filledFields;
}

/** The state and the save action of the form for adding, editing, duplicating and importing a campaign. */
export function useCampaignForm(options: CampaignFormOptions): CampaignForm {
  const { campaignId, isDraft = false, onSaved } = options;
  const saveCampaign = useSaveCampaign(options);
  const [initialValues] = useState(() => createInitialValues(options));
  const [pinnedFields, setPinnedFields] = useState(() => listPinnedFields(initialValues, isDraft));
  const [isSaved, setIsSaved] = useState(false);
  const methods = useForm({
    resolver: zodResolver(campaignFormSchema),
    defaultValues: initialValues,
    // The library's order is that of mounting, which differs from the display once the kind has changed.
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting } = methods.formState;
  const allowLeaving = useDiscardGuard(isDirty && !isDraft);

  const [kind, platforms, platformDeadlines, visitDate] = useWatch({
    control: methods.control,
    name: ['kind', 'platforms', 'platformDeadlines', 'visitDate'],
  });
  const layout = getFormLayout({ kind, platforms, platformDeadlines, visitDate }, pinnedFields);
  const deliveryDate = getDeliveryDate(options.initialFields);

  function setKind(newKind: CampaignKind): void {
    setPinnedFields(listPinnedFields(methods.getValues(), isDraft));
    methods.setValue('kind', newKind, { shouldDirty: true });
  }

  function pinField(name: FieldName): void {
    setPinnedFields((fields) => [...fields, name]);
  }

  const submit = methods.handleSubmit(
    async (output) => {
      const savedId = await saveCampaign(initialValues, output);
      if (savedId === null) return;
      setIsSaved(true);
      allowLeaving();
      onSaved(savedId);
    },
    (errors) => {
      const firstInvalidField = listFieldsInDisplayOrder(layout).find((name) => name in errors);
      if (firstInvalidField) methods.setFocus(firstInvalidField);
    },
  );

  return {
    methods,
    layout,
    campaignId,
    deliveryDate,
    isDraft,
    isSubmitting,
    isSaved,
    setKind,
    pinField,
    submit,
  };
}
