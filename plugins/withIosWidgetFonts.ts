import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';

const TARGET = 'ExpoWidgetsTarget';

async function declareFonts(infoPlist: string, files: string[]) {
  const declared = files.map((file) => `<string>${file}</string>`).join('');
  const text = (await readFile(infoPlist, 'utf8'))
    .replace(/\s*<key>UIAppFonts<\/key>.*?<\/array>/s, '')
    .replace('<dict>', `<dict>\n\t<key>UIAppFonts</key>\n\t<array>${declared}</array>`);
  await writeFile(infoPlist, text);
}

/** A widget runs in an extension, which can't use the app's fonts and needs its own copies. */
const withIosWidgetFonts: ConfigPlugin<{ fonts: string[] }> = (config, { fonts }) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const project = mod.modResults;
    const folder = join(platformProjectRoot, TARGET);
    const files = fonts.map((font) => basename(font));

    for (const font of fonts)
      await copyFile(resolve(projectRoot, font), join(folder, basename(font)));
    await declareFonts(join(folder, 'Info.plist'), files);

    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    if (!target.buildPhases.some(({ comment }: { comment: string }) => comment === 'Resources'))
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    for (const filepath of files) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        targetUuid,
        filepath,
        groupName: TARGET,
        isBuildFile: true,
      });
    }
    return mod;
  });

export default withIosWidgetFonts;
