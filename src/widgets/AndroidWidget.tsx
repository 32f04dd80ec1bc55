import type { JSX } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { radius } from '../theme/tokens';
import { WIDGET_FONTS } from './identity';
import { WIDGET_PADDING } from './layout';
import { drawingOf } from './layout/drawings';
import { widgetColors, type Face, type Part, type Scheme, type WidgetColors } from './layout/parts';

const STACKS = {
  row: { flexDirection: 'row', alignItems: 'center', width: 'match_parent' },
  column: { flex: 1, width: 0, height: 'match_parent' },
} as const;

function Drawn({ part, colors }: { part: Part; colors: WidgetColors }): JSX.Element {
  switch (part.kind) {
    case 'row':
    case 'column':
      return (
        <FlexWidget style={{ ...STACKS[part.kind], flexGap: part.gap }}>
          {drawAll(part.parts, colors)}
        </FlexWidget>
      );
    case 'spacer':
      return <FlexWidget style={{ flex: 1 }} />;
    case 'tick':
    case 'tiles': {
      const { width, height, paths } = drawingOf(part, colors);
      const shapes = paths
        .map(({ d, fill, opacity }) => `<path d="${d}" fill="${fill}" fill-opacity="${opacity}"/>`)
        .join('');
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
      return <SvgWidget svg={svg} style={{ width, height }} />;
    }
    case 'text':
      return (
        <TextWidget
          text={part.text}
          maxLines={part.lines}
          truncate="END"
          allowFontScaling={false}
          style={{
            fontFamily: WIDGET_FONTS[part.font].file,
            fontSize: part.size,
            color: colors[part.ink] as HexColor,
          }}
        />
      );
  }
}

const drawAll = (parts: Part[], colors: WidgetColors) =>
  parts.map((part, at) => <Drawn key={at} part={part} colors={colors} />);

/** The library calls these components as plain functions, so they can use no hooks. */
export function AndroidWidget({ face, scheme }: { face: Face; scheme: Scheme }) {
  const colors = widgetColors(scheme);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.link }}
      accessibilityLabel={face.label}
      style={{
        ...STACKS.row,
        height: 'match_parent',
        padding: WIDGET_PADDING,
        borderRadius: radius.card,
        backgroundColor: colors.card as HexColor,
      }}
    >
      {drawAll(face.parts, colors)}
    </FlexWidget>
  );
}
