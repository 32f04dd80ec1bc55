import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { UNUSED_PERMISSIONS } from './plugins/unusedPermissions';
import { SCHEME } from './src/rules/links';
import { palettes } from './src/theme/palettes';
import { WIDGET_FONTS, WIDGET_NAME } from './src/widgets/identity';

interface Variant {
  name: string;
  /** The bundle identifier on iOS, and the package on Android. */
  id: string;
  /** The way to this folder from the Expo root. */
  root: string;
}

type Plugins = NonNullable<ExpoConfig['plugins']>;

const [light, dark] = [palettes.light.colors, palettes.dark.colors];
const faceIDPermission = 'Hodie uses Face ID to unlock your journal when the app lock is on.';

function widgetPlugins({ name, id, root }: Variant): Plugins {
  const widget = {
    name: WIDGET_NAME,
    description: "Your time, the day's quote or today's habits.",
  };
  const fonts = Object.values(WIDGET_FONTS).map(
    ({ family, file }) =>
      `${root}/node_modules/@expo-google-fonts/${family}/${file.split('_')[1]}/${file}.ttf`,
  );
  const onIos = {
    ...widget,
    displayName: name,
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
  };
  const onAndroid = {
    ...widget,
    label: name,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    // The shortest that Android allows. It is what turns the day.
    updatePeriodMillis: 30 * 60_000,
  };
  return [
    [`${root}/plugins/withIosWidgetFonts.ts`, { fonts }],
    [
      'expo-widgets',
      { bundleIdentifier: `${id}.widgets`, groupIdentifier: `group.${id}`, widgets: [onIos] },
    ],
    ['react-native-android-widget', { fonts, widgets: [onAndroid] }],
  ];
}

export function configFor(variant: Variant, ownPlugins: Plugins): ExpoConfig {
  const { name, id, root } = variant;
  const icon = (file: string) => `${root}/assets/icons/${file}.png`;
  return {
    name,
    slug: 'hodie',
    version: '1.0.0',
    scheme: SCHEME,
    userInterfaceStyle: 'automatic',
    icon: icon('icon'),
    web: { favicon: icon('favicon') },
    ios: {
      bundleIdentifier: id,
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: id,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: icon('adaptive'),
        monochromeImage: icon('monochrome'),
        backgroundColor: light.accent,
      },
      // Without it, a reminder may come up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    // Plugins change a file from last to first, so ours come before those whose work they amend.
    plugins: [
      ...ownPlugins,
      `${root}/plugins/withoutPush.ts`,
      `${root}/plugins/withBackup.ts`,
      [`${root}/plugins/withStorageCap.ts`, { megabytes: 512 }],
      ...widgetPlugins(variant),
      [
        'expo-splash-screen',
        {
          image: icon('splash'),
          imageWidth: 160,
          backgroundColor: light.page,
          dark: { image: icon('splash-dark'), backgroundColor: dark.page },
        },
      ],
      ['expo-notifications', { icon: icon('notification'), color: light.accent }],
      [
        'expo-audio',
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      // Given no options: switching its background playback off would take expo-audio's with it.
      'expo-video',
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission }],
      ['expo-local-authentication', { faceIDPermission }],
      ['expo-localization', { supportsRTL: false }],
      'expo-sharing',
    ],
  };
}

export default configFor({ name: 'Hodie', id: 'app.hodie', root: '.' }, [
  './plugins/withoutDevClient.ts',
]);
