import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

test('a message is announced once, on iOS only', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: '저장하지 못했어요' });
  rerender('저장하지 못했어요');
  expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('an absent message is not announced', () => {
  renderHook(() => useAnnouncement(undefined));
  expect(announce).not.toHaveBeenCalled();
});
