import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const APP_IDENTIFIER = 'app.duedam';
/** Shared by the app, the widget extension and the share extension. */
const APP_GROUP = `group.${APP_IDENTIFIER}`;
const INK_COLOR = '#252C3D';

/** The widget pickers cannot be localized through the config plugins, so their text is Korean. */
const WIDGET_DESCRIPTION = '오늘의 방문과 마감을 홈 화면에서 바로 확인해요';

function readApiBaseUrl(): string {
  const url = process.env.API_BASE_URL;
  const isDevelopment = process.env.APP_VARIANT === 'development';
  if (!url) {
    if (isDevelopment) return 'http://127.0.0.1:8080';
    throw new Error('API_BASE_URL is not set. Set it to the https URL of the server.');
  }
  const allowedProtocols = isDevelopment ? ['https:', 'http:'] : ['https:'];
  if (!URL.canParse(url) || !allowedProtocols.includes(new URL(url).protocol)) {
    throw new Error(
      `API_BASE_URL must be an https URL, got "${url}". An http URL requires APP_VARIANT=development.`,
    );
  }
  return url.trim().replace(/\/+$/, '');
}

const androidWidgetDefaults = {
  description: WIDGET_DESCRIPTION,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * 60_000,
} as const;

/** The names must match ANDROID_WIDGET_SIZES in widgets/android/renderAndroidWidget.tsx. */
const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      ...androidWidgetDefaults,
      name: 'TodayCount',
      label: '오늘 할 일',
      previewImage: './assets/images/widget-preview-small.png',
      minWidth: '120dp',
      minHeight: '136dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
    },
    {
      ...androidWidgetDefaults,
      name: 'TodayList',
      label: '오늘 일정',
      previewImage: './assets/images/widget-preview-medium.png',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
    },
    {
      ...androidWidgetDefaults,
      name: 'MonthCalendar',
      label: '이번 달 캘린더',
      previewImage: './assets/images/widget-preview-large.png',
      minWidth: '250dp',
      minHeight: '320dp',
      targetCellWidth: 4,
      targetCellHeight: 4,
    },
  ],
};

const iosWidgets = {
  bundleIdentifier: `${APP_IDENTIFIER}.widget`,
  groupIdentifier: APP_GROUP,
  widgets: [
    {
      // Must match the name passed to createWidget in lib/native/widgetUpdater.ts.
      name: 'ScheduleWidget',
      displayName: '오늘 일정',
      description: WIDGET_DESCRIPTION,
      ios: {
        supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
        contentMarginsDisabled: true,
      },
    },
  ],
};

/** Images are registered so that the app can explain that only text is analysed. */
const incomingShares = {
  ios: {
    enabled: true,
    extensionBundleIdentifier: `${APP_IDENTIFIER}.share`,
    appGroupId: APP_GROUP,
    activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1, supportsImageWithMaxCount: 1 },
  },
  android: { enabled: true, singleShareMimeTypes: ['text/plain', 'image/*'] },
};

const splashScreen = {
  image: './assets/images/splash-icon.png',
  imageWidth: 112,
  backgroundColor: '#F5F6F9',
  dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: '#111319' },
};

export default function createConfig(): ExpoConfig {
  return {
    name: 'Duedam',
    slug: 'duedam',
    scheme: 'duedam',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: './assets/images/icon.png',
    locales: {
      ko: { ios: { CFBundleDisplayName: '듀담' }, android: { app_name: '듀담' } },
      en: { ios: { CFBundleDisplayName: 'Duedam' }, android: { app_name: 'Duedam' } },
    },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      // Android follows the system appearance through its DayNight theme, without this setting.
      userInterfaceStyle: 'automatic',
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_IDENTIFIER,
      // Android 12 and later also need expo-secure-store's extraction rules, which exclude files and databases.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: INK_COLOR,
      },
      // Without it, Android 12 and later may delay a reminder by up to an hour.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Requested by the template, or by libraries for features that the app does not use.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: ['ko', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: INK_COLOR }],
      ['expo-splash-screen', splashScreen],
      ['expo-sharing', incomingShares],
      ['expo-widgets', iosWidgets],
      ['react-native-android-widget', androidWidgets],
    ],
    extra: { apiBaseUrl: readApiBaseUrl() },
  };
}
