import type { JSX } from 'react';
import { StyleSheet, Text, useColorScheme, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CARD_SHADOW, radius } from '../theme/tokens';
import { fonts } from '../theme/typography';
import { WIDGET_PADDING, type WidgetSize } from './layout';
import { drawingOf } from './layout/drawings';
import { LEADING, widgetColors, type Face, type Part } from './layout/parts';

interface Props {
  name: string;
  face: Face;
  size: WidgetSize;
}

/** A widget as the home screen shows it: in the phone's light or dark, whatever the app's theme. */
export function WidgetPicture({ name, face, size }: Props) {
  const colors = widgetColors(useColorScheme() === 'dark' ? 'dark' : 'light');

  function draw(part: Part, key: number): JSX.Element {
    switch (part.kind) {
      case 'row':
      case 'column':
        return (
          <View key={key} style={[styles[part.kind], { gap: part.gap }]}>
            {part.parts.map(draw)}
          </View>
        );
      case 'spacer':
        return <View key={key} style={styles.spacer} />;
      case 'tick':
      case 'tiles': {
        const { paths, ...extent } = drawingOf(part, colors);
        return (
          <Svg key={key} {...extent} style={styles.drawing}>
            {paths.map((path) => (
              <Path key={path.fill} {...path} />
            ))}
          </Svg>
        );
      }
      case 'text':
        return (
          <Text
            key={key}
            numberOfLines={part.lines}
            allowFontScaling={false}
            style={{
              flexShrink: 1,
              fontFamily: fonts[part.font],
              fontSize: part.size,
              lineHeight: part.size * LEADING,
              color: colors[part.ink],
            }}
          >
            {part.text}
          </Text>
        );
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${face.label}`}
      style={[styles.row, styles.widget, size, { backgroundColor: colors.card }]}
    >
      {face.parts.map(draw)}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { padding: WIDGET_PADDING, borderRadius: radius.card, boxShadow: CARD_SHADOW },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignSelf: 'stretch' },
  spacer: { flex: 1 },
  drawing: { flexShrink: 0 },
});
