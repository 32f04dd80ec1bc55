import { readdirSync, readFileSync } from 'node:fs';

export const BUNDLE_FOLDERS = {
  web: 'dist/_expo/static/js/web',
  ios: 'build/phones/_expo/static/js/ios',
  android: 'build/phones/_expo/static/js/android',
  dev: 'dev/dist/_expo/static/js/web',
};

/** Every source file in a build, by its source maps. */
export const sourcesOf = (build) =>
  readdirSync(BUNDLE_FOLDERS[build])
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) => JSON.parse(readFileSync(`${BUNDLE_FOLDERS[build]}/${file}`, 'utf8')).sources,
    );

/** The JavaScript that the production page loads before anything is shown. */
export const startUpCode = () =>
  [...readFileSync('dist/index.html', 'utf8').matchAll(/<script src="([^"]+)"/g)]
    .map(([, path]) => readFileSync(`dist${path}`, 'utf8'))
    .join('\n');
