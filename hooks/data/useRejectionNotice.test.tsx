import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { startSignedInDevice, type TestDevice } from '@/dev/testing/testServices';
import { ConfirmContext, type ConfirmRequest } from '@/hooks/ui/useConfirm';
import type { Rejection } from '@/lib/sync/rejections';

import { useRejectionNotice } from './useRejectionNotice';
import { ServicesContext } from './useServices';

let device: TestDevice;
let notices: { message?: string; close(): void }[];

function requestConfirmation({ message }: ConfirmRequest): Promise<boolean> {
  return new Promise((resolve) => notices.push({ message, close: () => resolve(true) }));
}

function Providers({ children }: PropsWithChildren) {
  return (
    <ServicesContext value={device.services}>
      <ConfirmContext value={requestConfirmation}>{children}</ConfirmContext>
    </ServicesContext>
  );
}

async function addRejection(title: string): Promise<void> {
  const rejection: Rejection = {
    mutationId: title,
    entity: 'campaign',
    id: title,
    title,
    code: 'record_limit',
  };
  await act(async () =>
    device.services.sync.setState((sync) => ({ rejections: [...sync.rejections, rejection] })),
  );
}

beforeEach(async () => {
  notices = [];
  device = await startSignedInDevice();
  renderHook(useRejectionNotice, { wrapper: Providers });
  await addRejection('first');
});

test('a rejection is kept until its notice is closed', async () => {
  expect(device.services.sync.getState().rejections).toHaveLength(1);
  await act(async () => notices[0]?.close());
  expect(device.services.sync.getState().rejections).toEqual([]);
});

test('a rejection that arrives while a notice is open gets the next notice', async () => {
  await addRejection('second');
  await act(async () => notices[0]?.close());
  expect(notices.map(({ message }) => message?.match(/first|second/g))).toEqual([['first'], ['second']]);
});
