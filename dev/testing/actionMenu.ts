import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

const showIosActionSheet = jest.fn<void, Parameters<typeof ActionSheetIOS.showActionSheetWithOptions>>();

beforeEach(() => {
  showIosActionSheet.mockClear();
  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(showIosActionSheet);
});

/** Chooses `label` in the open action menu, which is native on iOS and drawn by the app on Android. */
export async function chooseMenuAction(label: string): Promise<void> {
  if (Platform.OS === 'android') {
    await act(() => jest.advanceTimersByTimeAsync(500));
    fireEvent.press(screen.getAllByText(label).at(-1)!);
    await act(() => jest.advanceTimersByTimeAsync(500));
    return;
  }
  const [{ options }, onSelect] = showIosActionSheet.mock.lastCall!;
  if (!options.includes(label)) throw new Error(`The menu has no action "${label}": ${options.join(', ')}`);
  await act(async () => void onSelect(options.indexOf(label)));
}
