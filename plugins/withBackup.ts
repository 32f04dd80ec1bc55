import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// Once anything is included, Android leaves out all else: the token, downloads, exports and caches.
const ONLY_THE_DATABASE = ['RKStorage', 'RKStorage-journal', 'RKStorage-wal']
  .map((file) => `<include domain="database" path="${file}"/>`)
  .join('\n');

const within = (tag: string, ...content: string[]) =>
  [`<${tag}>`, ...content, `</${tag}>`].join('\n');

// Android 11 and earlier read the first file, and later versions the second.
const RULE_FILES = {
  backup_rules: within('full-backup-content', ONLY_THE_DATABASE),
  data_extraction_rules: within(
    'data-extraction-rules',
    within('cloud-backup', ONLY_THE_DATABASE),
    within('device-transfer', ONLY_THE_DATABASE),
  ),
};

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(RULE_FILES))
        await writeFile(join(folder, `${name}.xml`), `${rules}\n`);
      return mod;
    },
  ]);

const withAndroidRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

const withIosDatabase: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

// expo-file-system can't set this flag. It is set on each leaving, since the folder comes and goes.
const EXCLUDE_DOWNLOADS = `\
    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: .main
    ) { _ in
      var folder = URL.documentsDirectory.appendingPathComponent("downloads", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }`;

const withoutIosDownloads: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOWNLOADS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'hodie-backup',
      comment: '//',
    }).contents;
    return mod;
  });

/** Puts the user's records in the phone's own backup, and keeps everything else out of it. */
const withBackup: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidRuleFiles,
    withAndroidRules,
    withIosDatabase,
    withoutIosDownloads,
  ]);

export default withBackup;
