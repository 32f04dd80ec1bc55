import { readdirSync, readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { palettes } from '../../src/theme/palettes';
import { iosTimeline } from '../../src/widgets/iosTimeline';
import { valuesOf, WIDGET_CASES } from '../widgetCases';
import { BUNDLE_FOLDERS, sourcesOf } from './bundles';
import { runTool, temporaryFolder, TOOL_TIMEOUT_MS } from './nativeProjects';

test.each([
  ['ios', ['IosWidget.tsx', 'adapter.ios.ts', 'expo-widgets']],
  ['android', ['AndroidWidget.tsx', 'adapter.android.ts', 'react-native-android-widget']],
  ['web', ['adapter.ts']],
])('the %s bundle holds its own widget and no other', (build, expected) => {
  const part =
    /(?<=src\/widgets\/)(adapter.*|\w+Widget\.tsx)|expo-widgets|react-native-android-widget/;
  const found = sourcesOf(build).flatMap((source) => part.exec(source)?.[0] ?? []);
  expect([...new Set(found)].sort()).toEqual(expected);
});

describe("the layout in the iOS bundle, run by expo-widgets' own runtime", () => {
  const runtimeFile = `${temporaryFolder()}/runtime.js`;
  const extension = createContext();
  const render = (props, environment) => extension.__expoWidgetRender(props, environment);
  const modifier = (view, name) => view.props.modifiers.find(({ $type }) => $type === name);
  const swift = readFileSync('node_modules/expo-widgets/ios/Widgets/DynamicView.swift', 'utf8');

  const viewsIn = (view) => [view, ...[view.props.children ?? []].flat().flatMap(viewsIn)];

  beforeAll(() => {
    const root = process.cwd();
    runTool(root, 'expo-widgets/scripts/build-bundle.mjs', root, '--bundle-output', runtimeFile);
    runInContext(readFileSync(runtimeFile, 'utf8'), extension);

    const bundle = readdirSync(BUNDLE_FOLDERS.ios).find((file) => file.endsWith('.js'));
    const code = readFileSync(`${BUNDLE_FOLDERS.ios}/${bundle}`, 'utf8');
    const [literal] = /(["'`])function\(entry,environment\)(?:\\.|(?!\1).)*\1/s.exec(code);
    runInContext(`__expoWidgetLayout = (${runInContext(literal, extension)})`, extension);
  }, TOOL_TIMEOUT_MS);

  test.each(WIDGET_CASES)('$mode, $size, $scheme', ({ snapshot, size, scheme, link, words }) => {
    const view = render(iosTimeline(snapshot)[0].props, {
      widgetFamily: size === 'small' ? 'systemSmall' : 'systemMedium',
      colorScheme: scheme,
      widgetContentMargins: {},
    });
    expect(valuesOf('text', view)).toEqual(words);
    expect(modifier(view, 'widgetURL').url).toBe(link);
    expect(JSON.stringify(modifier(view, 'containerBackground'))).toContain(
      palettes[scheme].colors.card,
    );
    const unknownToSwift = viewsIn(view).filter(({ type }) => !swift.includes(`case "${type}"`));
    expect(unknownToSwift).toEqual([]);
  });

  test('the placeholder needs no entry', () => {
    const view = render({}, { widgetFamily: 'systemSmall' });
    expect(modifier(view, 'containerBackground').container).toBe('widget');
  });

  test('iOS 16, which has no container, gets a plain background', () => {
    const view = render(iosTimeline(null)[0].props, { widgetFamily: 'systemSmall' });
    expect(JSON.stringify(modifier(view, 'background'))).toContain(palettes.light.colors.card);
  });
});
