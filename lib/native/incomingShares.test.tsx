import * as Linking from 'expo-linking';
import { getSharedPayloads, type SharePayload } from 'expo-sharing';

import { incomingShares } from './incomingShares';

jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));

function readShareOf(...payloads: SharePayload[]) {
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
  return incomingShares.readShare();
}

test('there is no share without payloads', () => {
  expect(readShareOf()).toBeNull();
});

test('a selection and its address become one text', () => {
  expect(
    readShareOf(
      { shareType: 'text', value: '마감 6/27' },
      { shareType: 'url', value: 'https://example.com' },
    ),
  ).toEqual({ type: 'text', text: '마감 6/27\nhttps://example.com' });
});

test('an image is reported as a file', () => {
  expect(readShareOf({ shareType: 'image', value: 'file:///a.png' })).toEqual({ type: 'file' });
});

test('the caption of an image is kept', () => {
  expect(
    readShareOf({ shareType: 'image', value: 'file:///a.png' }, { shareType: 'text', value: '마감 6/27' }),
  ).toEqual({ type: 'text', text: '마감 6/27' });
});

test('the listener is called at once and for a link to the running app', () => {
  const listener = jest.fn();
  incomingShares.subscribe(listener);
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'duedam://expo-sharing' });
  expect(listener).toHaveBeenCalledTimes(2);
});
