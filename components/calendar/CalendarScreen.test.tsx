import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { renderApp } from '@/dev/testing/renderApp';
import { toInstant } from '@/lib/domain/dates';

const records = buildRecordSet({
  campaign: [
    buildCampaign({
      title: '연남 카페',
      status: 'selected',
      platforms: ['blog'],
      visitAt: toInstant('2027-06-15', '14:00'),
      deadline: '2027-06-20',
    }),
    buildCampaign({
      title: '무선 청소기',
      status: 'visited',
      platforms: ['instagram'],
      deadline: '2027-06-15',
    }),
    buildCampaign({ title: '수분 앰플', status: 'written', deadline: '2027-06-14' }),
    buildCampaign({ title: '홈카페 원두', status: 'settled', deadline: '2027-06-03' }),
  ],
});

const getDay = (date: string) => screen.getByTestId(`day-${date}`);
const listDots = (date: string) => within(getDay(date)).queryAllByTestId(/^dot-/);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test.each([
  ['2027-06-15', ['dot-visit', 'dot-deadline']],
  ['2027-06-14', ['dot-danger']],
  ['2027-06-16', []],
])('%s has the dots %j', async (date, expected) => {
  await renderApp('/calendar', { records });
  expect(listDots(date).map((dot) => dot.props.testID)).toEqual(expected);
});

test('the dot of a closed event is dimmed', async () => {
  await renderApp('/calendar', { records });
  expect(listDots('2027-06-03')[0]).toHaveStyle({ opacity: 0.35 });
});

test("a day's label names its events, so that colour is not the only signal", async () => {
  await renderApp('/calendar', { records });
  expect(getDay('2027-06-15')).toHaveAccessibleName('6월 15일 화요일, 오늘, 방문 1건, 마감 1건');
});

test('a public holiday is named in its cell', async () => {
  await renderApp('/calendar');
  expect(within(getDay('2027-06-06')).getByText('현충일')).toBeOnTheScreen();
});

test('tapping a day lists its events', async () => {
  await renderApp('/calendar', { records });
  fireEvent.press(getDay('2027-06-03'));
  expect(screen.getByRole('button', { name: /홈카페 원두/ })).toHaveTextContent(/완료/);
  expect(screen.queryByText('무선 청소기')).toBeNull();
});

test('the type filter hides the other types', async () => {
  await renderApp('/calendar', { records });
  fireEvent.press(screen.getByRole('checkbox', { name: '마감' }));
  expect(screen.getByText('무선 청소기')).toBeOnTheScreen();
  expect(screen.queryByText('연남 카페')).toBeNull();
});

test('the platform filter hides the other platforms', async () => {
  await renderApp('/calendar', { records });
  pressButton('플랫폼');
  fireEvent.press(await screen.findByRole('radio', { name: '블로그' }));
  expect(screen.getByText('연남 카페')).toBeOnTheScreen();
  expect(screen.queryByText('무선 청소기')).toBeNull();
});

test('a filter that hides the whole day can be cleared from the list', async () => {
  await renderApp('/calendar', { records });
  fireEvent.press(screen.getByRole('checkbox', { name: '입금' }));
  pressButton('필터 지우기');
  expect(screen.getByText('연남 카페')).toBeOnTheScreen();
});

test('the next month opens on its first day', async () => {
  await renderApp('/calendar');
  pressButton('다음 달');
  expect(getDay('2027-07-01')).toBeChecked();
});

test('the today button returns to today', async () => {
  await renderApp('/calendar');
  pressButton('이전 달');
  pressButton('오늘');
  expect(getDay('2027-06-15')).toBeChecked();
});

test.each([
  [-120, '2027년 7월'],
  [120, '2027년 5월'],
  [-20, '2027년 6월'],
])('a swipe of %d px shows %s', async (translationX, expected) => {
  await renderApp('/calendar');
  await act(async () => {
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ state: State.END, translationX, velocityX: 0 }]);
    jest.advanceTimersByTime(500);
  });
  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test.each([
  ['2027-09-15', '2027-09-15'],
  ['2027-13-45', '2027-06-15'],
])('the link date %s selects %s', async (date, expected) => {
  await renderApp(`/calendar?date=${date}`);
  expect(getDay(expected)).toBeChecked();
});

test('an empty day opens the campaign form with its date', async () => {
  await renderApp('/calendar');
  fireEvent.press(getDay('2027-06-19'));
  pressButton('이 날짜에 추가');
  expect(screen).toHavePathnameWithParams('/campaign/new?date=2027-06-19');
});
