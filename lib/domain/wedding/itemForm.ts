import { z } from 'zod';

import { optionalAmountSchema, optionalDateSchema, requiredNameSchema } from '../fieldSchemas';
import type { Edit, RecordSet } from '../records';
import type { ChecklistCategory } from './checklist';
import { planCampaignLink, planItemAppend, planItemUnlink, planItemUpdate } from './edits';

const itemFormSchema = z.object({
  title: requiredNameSchema,
  categoryId: z.string(),
  dueDate: optionalDateSchema,
  budget: optionalAmountSchema,
  actualCost: optionalAmountSchema,
  done: z.boolean(),
  campaignId: z.string().nullable(),
});

export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

/** Refuses a `categoryId` that is not in `categories`, which another device can change while the form is open. */
export function createItemFormSchema(
  categories: readonly ChecklistCategory[],
): z.ZodType<ItemFormOutput, ItemFormInput> {
  return itemFormSchema.refine(({ categoryId }) => categories.some(({ id }) => id === categoryId), {
    path: ['categoryId'],
    message: 'wedding.categoryRequired',
  });
}

/** `changes` holds only the fields that the user changed, so that another device's edits to the others survive. */
export function planItemSave(
  records: RecordSet,
  categories: readonly ChecklistCategory[],
  id: string,
  changes: Partial<ItemFormOutput>,
): Edit[] {
  const { categoryId, campaignId, ...fields } = changes;
  const newCategory = categories.find((category) => category.id === categoryId);
  const itemEdits = newCategory ? planItemAppend(newCategory, id, fields) : [planItemUpdate(id, fields)];
  if (campaignId === undefined) return itemEdits;

  const isLinked = campaignId !== null && records.campaign.has(campaignId);
  return [...itemEdits, ...(isLinked ? planCampaignLink(campaignId, id) : planItemUnlink(records, id))];
}
