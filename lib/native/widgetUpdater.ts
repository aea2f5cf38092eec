import { getLocales } from 'expo-localization';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { Clock, WidgetUpdater } from '@/lib/dependencies';
import { resolveLanguage } from '@/lib/i18n/translator';
import { ANDROID_WIDGET_SIZES, renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';
import { IosWidgetLayout } from '@/widgets/ios/IosWidgetLayout';
import { buildIosTimeline } from '@/widgets/ios/timeline';

import { readSnapshotFile, writeSnapshotFile } from './widgetSnapshotFile';

function createIosWidgetUpdater(clock: Clock): WidgetUpdater {
  const widget = createWidget('ScheduleWidget', IosWidgetLayout);
  return {
    writeSnapshot: async (snapshot) => widget.updateTimeline(buildIosTimeline(snapshot, clock.getTime())),
  };
}

function createAndroidWidgetUpdater(clock: Clock): WidgetUpdater {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const deviceLanguage = resolveLanguage(getLocales().map((locale) => locale.languageCode));
    renderWidget(renderAndroidWidget(readSnapshotFile(deviceLanguage), clock.getTime(), widgetInfo));
  });

  return {
    async writeSnapshot(snapshot) {
      const updates = Object.keys(ANDROID_WIDGET_SIZES).map((widgetName) =>
        requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderAndroidWidget(snapshot, clock.getTime(), widgetInfo),
        }),
      );
      writeSnapshotFile(snapshot);
      await Promise.all(updates);
    },
  };
}

/**
 * Call this while the entry module loads: Android runs the widget's task without mounting the app,
 * and needs the handler that is registered here.
 */
export function createWidgetUpdater(clock: Clock): WidgetUpdater {
  return Platform.OS === 'ios' ? createIosWidgetUpdater(clock) : createAndroidWidgetUpdater(clock);
}
