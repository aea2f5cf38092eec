import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Campaign, Edit, Entity, EntityRecord } from '@/lib/domain/records';

import { buildCampaign, buildRecordSet } from './recordBuilders';
import { renderApp } from './renderApp';
import { TEST_EMAIL, type TestDevice } from './testServices';

export const CAMPAIGN_ID = buildCampaign().id;

export type OtherRecords = { [E in Entity]?: EntityRecord<E>[] };

export interface CampaignDevice extends TestDevice {
  getCampaign(): Campaign | undefined;
  /** Saves `edits` on the server and syncs them to this device. */
  editOnOtherDevice(edits: Edit[]): Promise<void>;
}

/** Renders the app at `path` with one campaign, whose id is `CAMPAIGN_ID`. */
export async function renderWithCampaign(
  path: string,
  fields: Partial<Campaign>,
  otherRecords: OtherRecords = {},
): Promise<CampaignDevice> {
  const campaign = [
    buildCampaign({ id: CAMPAIGN_ID, title: '성수 카페', ...fields }),
    ...(otherRecords.campaign ?? []),
  ];
  const device = await renderApp(path, { records: buildRecordSet({ ...otherRecords, campaign }) });
  return {
    ...device,
    getCampaign: () => device.getRecords().campaign.get(CAMPAIGN_ID),
    async editOnOtherDevice(edits) {
      device.server.accounts.getAccount(TEST_EMAIL).records.saveEdits(edits);
      await act(() => device.syncNow());
    },
  };
}

/** Presses the last control with this name, which is the one in the topmost sheet, and waits for its effects. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await act(async () => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));
}

export async function typeText(label: string, text: string): Promise<void> {
  await act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Opens the date or time row labelled `label` and picks `value`. */
export async function pickValue(label: string, value: string): Promise<void> {
  await act(async () => void fireEvent.press(screen.getAllByText(label).at(-1)!));
  await act(async () => void fireEvent(screen.getByTestId('date-time-picker'), 'change', value));
}
