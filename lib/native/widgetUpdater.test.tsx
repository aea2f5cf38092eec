import { File, Paths } from 'expo-file-system';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';
import { toEpochMs } from '@/lib/domain/dates';
import { buildWidgetSnapshot } from '@/lib/widget/snapshot';
import type { WidgetView } from '@/lib/widget/view';

import { createWidgetUpdater } from './widgetUpdater';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const NOW = toEpochMs('2027-06-15', '09:00');
const records = buildRecordSet({ campaign: [buildCampaign({ title: '카페 리뷰', deadline: '2027-06-15' })] });
const snapshot = buildWidgetSnapshot(records, NOW, 'ko');
const updater = createWidgetUpdater({ getTime: () => NOW });

if (Platform.OS === 'ios') {
  it('registers the serialized layout under the name in the app config', () => {
    expect(createWidget).toHaveBeenCalledWith('ScheduleWidget', expect.stringMatching(/^function/));
  });

  it('replaces the timeline', async () => {
    await updater.writeSnapshot(snapshot);
    const [timeline] = jest.mocked(createWidget).mock.results[0]!.value.updateTimeline.mock.lastCall;
    expect(timeline[0].props.views.systemMedium.rows).toMatchObject([{ title: '카페 리뷰' }]);
  });
} else {
  const [handleTask] = jest.mocked(registerWidgetTaskHandler).mock.lastCall!;
  const getSnapshotFile = () => new File(Paths.document, 'widget-snapshot.json');

  async function runPeriodicUpdate(): Promise<WidgetView> {
    const renderWidget = jest.fn();
    const widgetInfo = { widgetName: 'TodayList', height: 176 } as WidgetInfo;
    await handleTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo, renderWidget });
    return renderWidget.mock.lastCall[0].light.props.view;
  }

  /** Makes the next write stop after the first bytes, as on a full disk. */
  function interruptNextWrite(): void {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      write.call(this, '{"status":');
      throw new Error('No space left on device');
    });
  }

  beforeEach(async () => {
    jest.mocked(requestWidgetUpdate).mockClear();
    await updater.writeSnapshot(snapshot);
  });

  it('redraws the three widgets', () => {
    const widgetNames = jest.mocked(requestWidgetUpdate).mock.calls.map(([request]) => request.widgetName);
    expect(widgetNames).toEqual(['TodayCount', 'TodayList', 'MonthCalendar']);
  });

  it('renders a periodic update from the snapshot file', async () => {
    expect((await runPeriodicUpdate()).rows).toMatchObject([{ title: '카페 리뷰' }]);
  });

  it('asks to sync, in the device’s language, when the file is missing', async () => {
    getSnapshotFile().delete();
    expect((await runPeriodicUpdate()).message).toBe('Open app to sync');
  });

  it('asks to sync when the file is corrupt', async () => {
    getSnapshotFile().write('{"status":');
    expect((await runPeriodicUpdate()).message).toBe('Open app to sync');
  });

  it('keeps the previous snapshot when a write is interrupted', async () => {
    interruptNextWrite();
    await expect(updater.writeSnapshot({ ...snapshot, events: [] })).rejects.toThrow('No space');
    expect((await runPeriodicUpdate()).rows).toHaveLength(1);
  });

  it('removes the events at sign-out even when the write is interrupted', async () => {
    interruptNextWrite();
    await expect(updater.writeSnapshot({ status: 'signedOut', language: 'ko' })).rejects.toThrow('No space');
    expect((await runPeriodicUpdate()).rows).toEqual([]);
  });
}
