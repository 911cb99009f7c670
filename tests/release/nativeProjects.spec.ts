import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

const PROJECT_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets'];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Perennial/Info.plist';

// Prebuild runs on a copy, so a developer's own android/ and ios/ directories are untouched.
let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listPermissions({ isBlocked }: { isBlocked: boolean }): (string | undefined)[] {
  const matches = readProjectFile(MANIFEST_PATH).matchAll(
    /<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g
  );
  return [...matches]
    .filter(([element]) => element.includes('tools:node="remove"') === isBlocked)
    .map(([, name]) => name)
    .sort();
}

test.beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'perennial-prebuild-'));
  for (const input of PROJECT_INPUTS)
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction'
  );
  execSync('npx expo prebuild --no-install', { cwd: projectDirectory });
});

test.afterAll(() => rmSync(projectDirectory, { recursive: true }));

test.describe('the Android project', () => {
  test('turns backup off', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    test(`excludes the database from ${section}`, () => {
      const [, sectionXml] = readProjectFile(
        'android/app/src/main/res/xml/data_extraction_rules.xml'
      ).split(section);

      expect(readProjectFile(MANIFEST_PATH)).toContain(
        'android:dataExtractionRules="@xml/data_extraction_rules"'
      );
      expect(sectionXml).toContain('<exclude domain="database" path="." />');
    });
  }

  test('blocks the network and every unused permission', () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('adds only the permissions for the app lock and haptics', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('raises the storage limit to 512 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=512'
    );
  });

  test('resolves notifee only from its npm package', () => {
    expect(readProjectFile('android/build.gradle')).toMatch(
      /exclusiveContent[^]*@notifee\/react-native\/android\/libs[^]*app\.notifee/
    );
  });

  test('restores reminders after an app update', () => {
    expect(readProjectFile(MANIFEST_PATH)).toMatch(
      /RebootBroadcastReceiver[^]*MY_PACKAGE_REPLACED/
    );
  });

  test('has the notification icon', () => {
    expect(
      existsSync(
        path.join(
          projectDirectory,
          'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png'
        )
      )
    ).toBe(true);
  });
});

test.describe('the iOS project', () => {
  test('excludes the records from backups', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/
    );
  });

  test('does not expose its files to other apps', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toContain('UIFileSharingEnabled');
  });

  test('explains its use of Face ID', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toContain('Face ID unlocks Perennial');
  });
});
