import { getFormLayout, listFieldsInDisplayOrder } from '../campaign/campaignFormLayout';
import { createCampaignFormValues } from '../campaign/campaignFormSchema';
import type { CampaignFields } from '../records';
import { getDraftLayout } from './draftLayout';

function listSummaryFields(fields: Partial<CampaignFields>): string[] {
  const values = createCampaignFormValues({ title: '카페', guideText: '안내문', ...fields });
  return getDraftLayout(listFieldsInDisplayOrder(getFormLayout(values, [])), values).summaryFields;
}

test('an empty draft shows the main dates and the fee', () => {
  expect(listSummaryFields({})).toEqual(['platforms', 'visitDate', 'deadline', 'publishDate', 'fee']);
});

test('every extracted value is shown, after the dates', () => {
  expect(listSummaryFields({ brand: '온도', manuscriptFee: 50_000 }).slice(-2)).toEqual([
    'manuscriptFee',
    'brand',
  ]);
});
