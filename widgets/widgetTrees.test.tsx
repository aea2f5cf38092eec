import { Platform } from 'react-native';

import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { renderAndroidTree, type AndroidNode } from '@/dev/widgets/androidRuntime';
import { getPropsAt, listIosChildren, renderIosTree, type IosNode } from '@/dev/widgets/iosRuntime';
import { createSampleStates, type WidgetState } from '@/dev/widgets/sampleStates';
import { DAY_MS, toEpochMs } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';
import { PALETTES, type ColorScheme } from '@/lib/theme/palette';
import { buildWidgetSnapshot } from '@/lib/widget/snapshot';
import type { WidgetSize } from '@/lib/widget/view';

import { buildIosTimeline } from './ios/timeline';

const NOW = toEpochMs('2027-06-15', '09:00');
const SIZES: WidgetSize[] = ['small', 'medium', 'large'];

/** A text node with its colour and the URL that a tap on it opens. */
interface RenderedText {
  text?: string;
  color?: string;
  url?: string;
}

function listIosTexts(node: IosNode, parentUrl?: string): RenderedText[] {
  const findModifier = (type: string) => node.props.modifiers?.find((modifier) => modifier.$type === type);
  const url = node.props.destination ?? (findModifier('widgetURL')?.url as string | undefined) ?? parentUrl;
  if (node.type !== 'TextView') return listIosChildren(node).flatMap((child) => listIosTexts(child, url));
  const { color } = findModifier('foregroundStyle')?.style as { color: string };
  return [{ text: node.props.text, color, url }];
}

function listAndroidTexts({ type, props, children }: AndroidNode, parentUrl?: string): RenderedText[] {
  const url = props.clickAction === 'OPEN_URI' ? props.clickActionData?.uri : parentUrl;
  if (type !== 'TextWidget') return children.flatMap((child) => listAndroidTexts(child, url));
  return [{ text: props.text, color: props.color, url }];
}

function renderTexts(
  { snapshot, writtenAt, now }: WidgetState,
  size: WidgetSize,
  scheme: ColorScheme = 'light',
) {
  return Platform.OS === 'ios'
    ? listIosTexts(renderIosTree(getPropsAt(buildIosTimeline(snapshot, writtenAt), now), size, scheme))
    : listAndroidTexts(renderAndroidTree(snapshot, now, size, scheme));
}

function renderStrings(state: WidgetState, size: WidgetSize) {
  return renderTexts(state, size).map(({ text }) => text);
}

function buildState(campaigns: Campaign[], writtenAt = NOW, now = writtenAt): WidgetState {
  return {
    snapshot: buildWidgetSnapshot(buildRecordSet({ campaign: campaigns }), writtenAt, 'en'),
    writtenAt,
    now,
  };
}

const dueCampaign = buildCampaign({ title: 'Café review', deadline: '2027-06-15' });

describe.each(SIZES)('the %s widget', (size) => {
  it('acceptance check 12: lists a deadline that is due today', () => {
    expect(renderStrings(buildState([dueCampaign]), size)).toEqual(
      expect.arrayContaining(['Café review', 'Deadline']),
    );
  });

  it('opens the campaign from its row and Home from everything else', () => {
    const texts = renderTexts(buildState([dueCampaign]), size);
    const linkedTexts = texts.filter(({ url }) => url !== 'duedam://home');
    const url = `duedam://campaign/${dueCampaign.id}`;
    expect(linkedTexts).toMatchObject([
      { text: 'Café review', url },
      { text: 'Deadline', url },
    ]);
  });

  it.each(['light', 'dark'] as const)('shows an overdue deadline in the %s red', (scheme) => {
    const texts = renderTexts(buildState([buildCampaign({ deadline: '2027-06-14' })]), size, scheme);
    expect(texts.find(({ text }) => text === 'D+1')?.color).toBe(PALETTES[scheme].tones.danger.foreground);
  });

  it('shows the next day at 00:10 from a snapshot written at 23:50', () => {
    const state = buildState(
      [dueCampaign],
      toEpochMs('2027-06-14', '23:50'),
      toEpochMs('2027-06-15', '00:10'),
    );
    expect(renderStrings(state, size)).toContain('Deadline');
  });

  it('asks to sync after 24 hours and keeps listing events', () => {
    const state = buildState([dueCampaign], NOW - DAY_MS - 1, NOW);
    expect(renderStrings(state, size)).toEqual(expect.arrayContaining(['Open app to sync', 'Café review']));
  });

  it.each([
    ['ko', 'empty', /^오늘은 일정이 없어요$/m],
    ['ko', 'overflow', /^\+\d+건 더$/m],
    ['ko', 'signedOut', /^로그인하면/m],
    ['ko', 'unavailable', /^앱을 열어 동기화하세요$/m],
    ['en', 'empty', /^Nothing due today$/m],
    ['en', 'overflow', /^\+\d+ more$/m],
    ['en', 'signedOut', /^Sign in/m],
    ['en', 'unavailable', /^Open app to sync$/m],
  ] as const)('renders the %s %s state', (language, stateName, expectedText) => {
    expect(renderStrings(createSampleStates(language)[stateName]!, size).join('\n')).toMatch(expectedText);
  });
});

it('shows every day of the month in the large widget', () => {
  const days = renderStrings(buildState([]), 'large').filter((text) => /^\d+$/.test(text ?? ''));
  expect(days).toEqual(Array.from({ length: 30 }, (_, index) => String(index + 1)));
});

if (Platform.OS === 'ios') {
  it('asks to sync when WidgetKit has no timeline', () => {
    const texts = listIosTexts(renderIosTree({}, 'medium', 'light'));
    expect(texts.map(({ text }) => text)).toContain('Open app to sync');
  });
}
