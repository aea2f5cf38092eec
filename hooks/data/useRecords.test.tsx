import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { startSignedInDevice, type TestDevice } from '@/dev/testing/testServices';

import { useIsDeleted, useRecords } from './useRecords';
import { ServicesContext } from './useServices';

const campaign = buildCampaign();
const otherCampaign = buildCampaign();
let device: TestDevice;

function ServicesProvider({ children }: PropsWithChildren) {
  return <ServicesContext value={device.services}>{children}</ServicesContext>;
}

beforeEach(async () => {
  device = await startSignedInDevice({ records: buildRecordSet({ campaign: [campaign, otherCampaign] }) });
});

test('a selected record does not render again when another record is edited and synced', async () => {
  const useCampaign = jest.fn(() => useRecords((records) => records.campaign.get(campaign.id)));
  renderHook(useCampaign, { wrapper: ServicesProvider });

  await act(async () => {
    await device.saveEdits([
      { entity: 'campaign', id: otherCampaign.id, operation: 'upsert', fields: { fee: 1 } },
    ]);
    await device.syncNow();
  });

  expect(useCampaign).toHaveBeenCalledTimes(1);
});

test('useIsDeleted reports a delete', async () => {
  const { result } = renderHook(() => useIsDeleted('campaign', campaign.id), { wrapper: ServicesProvider });

  await act(() => device.saveEdits([{ entity: 'campaign', id: campaign.id, operation: 'delete' }]));

  expect(result.current).toBe(true);
});
