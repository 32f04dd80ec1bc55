import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { WIDGET_FONTS } from '../../src/widgets/identity';
import { linkedPackages, prebuilt, TOOL_TIMEOUT_MS } from './nativeProjects';

const MAIN = 'android/app/src/main';
const FONTS = Object.values(WIDGET_FONTS);

const unspaced = (xml) => xml.replace(/>\s+</g, '><');
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const permissionsIn = (manifest) => all(manifest, /<uses-permission\s+android:name="([^"]+)"/g);

const { folder, read } = prebuilt('.');
const manifest = () => read(`${MAIN}/AndroidManifest.xml`);
const infoPlist = () => unspaced(read('ios/Hodie/Info.plist'));
const xcodeProject = () => read('ios/Hodie.xcodeproj/project.pbxproj');

describe('the iOS project', () => {
  test('has a small and a medium widget in a target of its own', () => {
    expect(xcodeProject()).toContain('PRODUCT_BUNDLE_IDENTIFIER = "app.hodie.widgets"');
    expect(xcodeProject()).toContain('HodieWidget.swift in Sources');
    expect(read('ios/ExpoWidgetsTarget/HodieWidget.swift')).toContain(
      '[.systemSmall, .systemMedium]',
    );
  });

  test.each(['Hodie', 'ExpoWidgetsTarget'])(
    'entitles %s to the app group, and not to push',
    (name) => {
      expect(all(read(`ios/${name}/${name}.entitlements`), /<(?:key|string)>(.*?)</g)).toEqual([
        'com.apple.security.application-groups',
        'group.app.hodie',
      ]);
    },
  );

  test.each(FONTS)('gives the widget $postScript', ({ file, postScript }) => {
    const [, phase] = /name = ExpoWidgetsTarget;\s+productName.*?(\w+) \/\* Resources/s.exec(
      xcodeProject(),
    );
    expect(xcodeProject()).toMatch(new RegExp(`${phase} [^\n]+{[^}]+${file}.ttf in Resources`));
    expect(read('ios/ExpoWidgetsTarget/Info.plist')).toContain(`<string>${file}.ttf</string>`);
    const names = read(`ios/ExpoWidgetsTarget/${file}.ttf`).replaceAll('\0', '');
    expect(names.includes(postScript)).toBe(true);
  });

  test('opens hodie:// links, and plays sound in the background', () => {
    expect(infoPlist()).toContain('<key>CFBundleURLSchemes</key><array><string>hodie</string>');
    expect(infoPlist()).toContain(
      '<key>UIBackgroundModes</key><array><string>audio</string></array>',
    );
  });

  test('asks for Face ID, and for no microphone or anything else', () => {
    expect(all(infoPlist(), /NS(\w+)UsageDescription/g)).toEqual(['FaceID']);
  });

  test('backs up the records, and not the downloads', () => {
    expect(infoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
    expect(read('ios/Hodie/AppDelegate.swift')).toMatch(
      /"downloads".*isExcludedFromBackup = true/s,
    );
  });

  test('has a light and a dark splash', () => {
    const images = readdirSync(`${folder}/ios/Hodie/Images.xcassets/SplashScreenLogo.imageset`);
    expect(images).toEqual(expect.arrayContaining(['image.png', 'dark_image.png']));
  });
});

describe('the Android project', () => {
  test('has a resizable widget with its fonts, which updates each half hour', () => {
    expect(manifest()).toContain('<receiver android:name=".widget.HodieWidget"');
    expect(read(`${MAIN}/java/app/hodie/widget/HodieWidget.java`)).toContain('RNWidgetProvider');
    const provider = read(`${MAIN}/res/xml/widgetprovider_hodiewidget.xml`);
    expect(provider).toContain('updatePeriodMillis="1800000"');
    expect(provider).toContain('resizeMode="horizontal|vertical"');
    expect(readdirSync(`${folder}/${MAIN}/assets/fonts`)).toEqual(
      FONTS.map(({ file }) => `${file}.ttf`),
    );
  });

  test('opens hodie:// links', () => {
    expect(manifest()).toContain('<data android:scheme="hodie"/>');
  });

  test("raises AsyncStorage's cap", () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });

  test.each([
    ['fullBackupContent', 'backup_rules', 'full-backup-content'],
    ['dataExtractionRules', 'data_extraction_rules', 'cloud-backup'],
    ['dataExtractionRules', 'data_extraction_rules', 'device-transfer'],
  ])("backs up AsyncStorage's database and nothing else: %s, %s, %s", (attribute, file, tag) => {
    expect(manifest()).toContain('android:allowBackup="true"');
    expect(manifest()).toContain(`android:${attribute}="@xml/${file}"`);
    const rules = read(`${MAIN}/res/xml/${file}.xml`).split(`${tag}>`)[1];
    expect(all(rules, /<(\w.*?)\/>/g)).toEqual(
      ['', '-journal', '-wal'].map((end) => `include domain="database" path="RKStorage${end}"`),
    );
  });

  test.each([
    'mipmap-xxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxhdpi/notification_icon.png',
    'drawable-xxhdpi/splashscreen_logo.png',
    'drawable-night-xxhdpi/splashscreen_logo.png',
  ])('has %s', (image) => expect(existsSync(`${folder}/${MAIN}/res/${image}`)).toBe(true));

  test('is left with only the permissions that we use, of all that its packages ask for', () => {
    const askedFor = linkedPackages('.', 'android')
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => permissionsIn(readFileSync(path, 'utf8')));
    const left = new Set([...askedFor, ...permissionsIn(manifest())]);
    for (const blocked of all(manifest(), /"([\w.]+)" tools:node="remove"/g)) left.delete(blocked);
    expect([...left].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });
});

test('neither project has a trace of the dev client', () => {
  expect(manifest() + infoPlist() + xcodeProject()).not.toMatch(
    /exp\+|dev.?(client|launcher|menu)/i,
  );
});

describe('dev/', () => {
  const dev = prebuilt('dev');

  test('prebuilds under identifiers of its own', () => {
    expect(dev.read('android/app/build.gradle')).toContain("applicationId 'app.hodie.dev'");
    expect(dev.read(`${MAIN}/AndroidManifest.xml`)).toContain('exp+hodie');
    expect(dev.read('ios/Hodiedev/Hodiedev.entitlements')).toContain('group.app.hodie.dev');
    expect(dev.read('ios/Hodiedev.xcodeproj/project.pbxproj')).toContain('"app.hodie.dev.widgets"');
  });

  test.each([
    ['ios', 'expo-widgets'],
    ['android', 'react-native-android-widget'],
  ])(
    'links all that production does on %s, with %s, and alone links the dev client',
    (platform, widgetLibrary) => {
      const [inProduction, inDev] = ['.', 'dev'].map((root) => linkedPackages(root, platform));
      const ofNote = (names) =>
        [...new Set(names.filter((name) => /widget|dev-client/.test(name)))].sort();
      expect(ofNote(inProduction)).toEqual([widgetLibrary]);
      expect(ofNote(inDev)).toEqual(['expo-dev-client', widgetLibrary]);
      expect(inDev).toEqual(expect.arrayContaining(inProduction));
    },
    TOOL_TIMEOUT_MS,
  );
});
