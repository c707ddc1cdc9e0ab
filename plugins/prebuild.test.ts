import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

import { copyProject, runNode, runPrebuild } from '../scripts/nativeProject';
import { PURPOSE_STRINGS } from './purposeStrings';

let projectDirectory: string;

beforeAll(() => {
  projectDirectory = copyProject();
  runPrebuild(projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readInfoPlist() {
  return plist.parse(readProjectFile('ios/Roadcue/Info.plist'));
}

function readPermissionElements(manifestPath: string): Record<string, string>[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name) => name === 'uses-permission',
  });
  return parser.parse(readProjectFile(manifestPath)).manifest['uses-permission'] ?? [];
}

/** Merges the app's manifest with those of its npm dependencies, as Gradle does. */
function getAndroidPermissions() {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  const elements = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .concat('android/app/src/main/AndroidManifest.xml')
    .flatMap(readPermissionElements);
  const names = new Set(elements.map((element) => element['android:name']));
  elements
    .filter((element) => element['tools:node'] === 'remove')
    .forEach((element) => names.delete(element['android:name']));
  return [...names].sort();
}

/** Runs the script with which Xcode and Gradle embed the app config. */
function embedReleaseConfig(apiUrl: string) {
  const script = 'node_modules/expo-constants/scripts/getAppConfig.js';
  const args = [
    script,
    projectDirectory,
    join(projectDirectory, 'ios'),
    'ios',
    'false',
    'production',
  ];
  runNode(projectDirectory, args, { API_URL: apiUrl });
  return JSON.parse(readProjectFile('ios/app.config'));
}

describe('the iOS project', () => {
  it('has a phone scene and a CarPlay scene', () => {
    expect(readInfoPlist().UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
        CPTemplateApplicationSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'HeadUnitSceneDelegate' },
        ],
      },
    });
  });

  it('has only the CarPlay and time-sensitive entitlements', () => {
    expect(plist.parse(readProjectFile('ios/Roadcue/Roadcue.entitlements'))).toEqual({
      'com.apple.developer.carplay-maps': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('runs in the background only for audio and location', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('asks for location and nothing else', () => {
    const purposes = Object.entries(readInfoPlist()).filter(([key]) => key.includes('Usage'));

    expect(Object.fromEntries(purposes)).toEqual(PURPOSE_STRINGS.en);
  });

  it.each(['en', 'ru'] as const)('has every purpose string in %s', (language) => {
    const strings = readProjectFile(`ios/Roadcue/Supporting/${language}.lproj/InfoPlist.strings`);

    for (const [key, text] of Object.entries(PURPOSE_STRINGS[language])) {
      expect(strings).toContain(`"${key}" = "${text}";`);
    }
  });

  it.each([
    ['gives the car its root view', '@objc func getRootViewForAutoplay(moduleName: String'],
    ['starts JavaScript without a phone scene', 'rootViewFactory.initializeReactHost('],
    ['keeps the splash screen off the car', 'moduleName != "AutoPlayRoot"'],
  ])('%s', (_title, code) => {
    expect(readProjectFile('ios/Roadcue/AppDelegate.swift')).toContain(code);
  });

  it('accepts the redirect from Google', () => {
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      'com.googleusercontent.apps.123-ios',
    );
  });
});

describe('the Android project', () => {
  it('has exactly these permissions, without microphone or motion', () => {
    expect(getAndroidPermissions()).toEqual([
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'androidx.car.app.ACCESS_SURFACE',
      'androidx.car.app.MAP_TEMPLATES',
      'androidx.car.app.NAVIGATION_TEMPLATES',
    ]);
  });

  it('raises the storage limit', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=128$/m,
    );
  });

  it('meets the minimum Android version of MapKit', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
  });

  it('keeps the car library from being minified', () => {
    expect(readProjectFile('android/app/proguard-rules.pro')).toContain(
      '-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.** { *; }',
    );
  });
});

describe('both projects', () => {
  it('select the lite MapKit', () => {
    expect(readProjectFile('ios/Podfile')).toContain(`ENV['USE_YANDEX_MAPS_LITE'] = '1'`);
    expect(readProjectFile('android/build.gradle')).toContain('ext.useYandexMapsLite = true');
  });

  it.each(['ios/Roadcue/alert.wav', 'android/app/src/main/res/raw/alert.wav'])(
    'bundle the notification sound at %s',
    (path) => {
      expect(existsSync(join(projectDirectory, path))).toBe(true);
    },
  );

  it('embed the API address in a release', () => {
    expect(embedReleaseConfig('https://api.example.com').extra.apiUrl).toBe(
      'https://api.example.com',
    );
  });

  it('fail a release whose API address is not HTTPS', () => {
    expect(() => embedReleaseConfig('http://api.example.com')).toThrow('needs API_URL');
  });
});
