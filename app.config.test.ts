import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import createConfig from './app.config';

const API_BASE_URL = 'https://api.duedam.example';
const APP_GROUP = '<string>group.app.duedam</string>';

describe('API_BASE_URL', () => {
  afterEach(() => jest.restoreAllMocks());

  function readApiBaseUrl(variables: Record<string, string>): string {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
    return createConfig().extra?.apiBaseUrl;
  }

  it('is passed to the app without a trailing slash', () => {
    expect(readApiBaseUrl({ API_BASE_URL: `${API_BASE_URL}/` })).toBe(API_BASE_URL);
  });

  it('is required', () => {
    expect(() => readApiBaseUrl({})).toThrow('API_BASE_URL is not set');
  });

  it.each(['http://api.duedam.example', 'api.duedam.example', 'ftp://api.duedam.example'])(
    'refuses %s',
    (url) => {
      expect(() => readApiBaseUrl({ API_BASE_URL: url })).toThrow('must be an https URL');
    },
  );

  it('may be an http URL in development', () => {
    const url = 'http://192.168.0.10:8080';
    expect(readApiBaseUrl({ API_BASE_URL: url, APP_VARIANT: 'development' })).toBe(url);
  });
});

describe('expo prebuild', () => {
  const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
  let projectDirectory: string;

  function readOutput(relativePath: string): string {
    return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  }

  // Prebuild writes into the project, so it runs on a copy.
  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'duedam-prebuild-'));
    for (const name of ['app.config.ts', 'package.json', 'assets']) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: projectDirectory,
      env: { ...process.env, API_BASE_URL, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
  }, 180_000);

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  describe('iOS', () => {
    it('adds the widget extension target', () => {
      expect(readOutput('ios/Duedam.xcodeproj/project.pbxproj')).toMatch(
        /PRODUCT_BUNDLE_IDENTIFIER = "?app\.duedam\.widget"?;/,
      );
    });

    it('declares the widget in three sizes', () => {
      expect(readOutput('ios/ExpoWidgetsTarget/ScheduleWidget.swift')).toContain(
        '.supportedFamilies([.systemSmall, .systemMedium, .systemLarge])',
      );
    });

    it.each(['Duedam', 'ExpoWidgetsTarget', 'expo-sharing-extension'])(
      'gives the %s target the App Group',
      (target) => {
        expect(readOutput(`ios/${target}/${target}.entitlements`)).toContain(APP_GROUP);
      },
    );

    it('adds the share extension target', () => {
      expect(readOutput('ios/Duedam.xcodeproj/project.pbxproj')).toMatch(
        /PRODUCT_BUNDLE_IDENTIFIER = "?app\.duedam\.share"?;/,
      );
    });

    it.each(['SupportsText', 'SupportsWebURLWithMaxCount', 'SupportsImageWithMaxCount'])(
      'activates the share extension with %s',
      (rule) => {
        expect(readOutput('ios/expo-sharing-extension/Info.plist')).toContain(`NSExtensionActivation${rule}`);
      },
    );

    it('declares no usage description', () => {
      expect(readOutput('ios/Duedam/Info.plist')).not.toContain('UsageDescription');
    });

    it('follows the system appearance', () => {
      expect(readOutput('ios/Duedam/Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
    });

    it('names the app 듀담 in Korean', () => {
      expect(readOutput('ios/Duedam/Supporting/ko.lproj/InfoPlist.strings')).toContain('듀담');
    });
  });

  describe('Android', () => {
    it.each(['TodayCount', 'TodayList', 'MonthCalendar'])('declares the %s receiver', (name) => {
      expect(readOutput(MANIFEST_PATH)).toContain(`<receiver android:name=".widget.${name}"`);
    });

    it.each(['todaycount', 'todaylist', 'monthcalendar'])(
      'updates the %s widget every 30 minutes',
      (name) => {
        expect(readOutput(`android/app/src/main/res/xml/widgetprovider_${name}.xml`)).toContain(
          'android:updatePeriodMillis="1800000"',
        );
      },
    );

    it.each(['text/plain', 'image/*'])('receives shared %s', (mimeType) => {
      const filters = readOutput(MANIFEST_PATH).split('<intent-filter');
      const sendFilter = filters.find((filter) => filter.includes('"android.intent.action.SEND"'));
      expect(sendFilter).toContain(`android:mimeType="${mimeType}"`);
    });

    it('handles duedam:// links', () => {
      expect(readOutput(MANIFEST_PATH)).toContain('<data android:scheme="duedam"/>');
    });

    it('requests only the permissions that the app uses', () => {
      const matches = readOutput(MANIFEST_PATH).matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"\/>/g);
      expect([...matches].map((match) => match[1])).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
    });

    it.each(['allowBackup="false"', 'dataExtractionRules="@xml/secure_store_data_extraction_rules"'])(
      'excludes local data from backups with %s',
      (attribute) => {
        expect(readOutput(MANIFEST_PATH)).toContain(attribute);
      },
    );

    it('follows the system appearance', () => {
      expect(readOutput('android/app/src/main/res/values/styles.xml')).toContain('Theme.AppCompat.DayNight');
    });

    it('names the app 듀담 in Korean', () => {
      expect(readOutput('android/app/src/main/res/values-b+ko/strings.xml')).toContain('듀담');
    });
  });
});
