import { getFormLayout, listFieldsInDisplayOrder, listFilledFields } from './campaignFormLayout';
import { createCampaignFormValues } from './campaignFormSchema';
import { toInstant } from '../dates';
import { CAMPAIGN_KINDS } from '../records';

test.each(CAMPAIGN_KINDS)('a %s campaign can reach every field exactly once', (kind) => {
  const values = createCampaignFormValues({
    kind,
    platforms: ['blog', 'other'],
    visitAt: toInstant('2027-06-20'),
  });
  const fields = listFieldsInDisplayOrder(getFormLayout(values, []));
  expect([...fields, 'kind'].sort()).toEqual(Object.keys(values).sort());
});

test('a filled end of the visit window brings both ends out of "more"', () => {
  const values = createCampaignFormValues({ kind: 'article', visitWindowEnd: '2027-06-20' });
  const { primaryGroups } = getFormLayout(values, listFilledFields(values));
  expect(primaryGroups.flatMap(({ fields }) => fields)).toEqual(
    expect.arrayContaining(['visitWindowStart', 'visitWindowEnd']),
  );
});
