import { HStack, Image, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { IosEntry } from './iosTimeline';
import type { Part, Tiles } from './layout/parts';

/**
 * The directive turns this function into a string, which the widget's extension runs. It can use
 * its arguments and @expo/ui, and nothing else: no import of ours, and no syntax that needs a helper.
 */
export function IosWidget(entry: Partial<IosEntry>, environment: WidgetEnvironment) {
  'widget';
  const style = entry.style;
  const face = environment.widgetFamily === 'systemSmall' ? entry.small : entry.medium;
  // iOS asks for a placeholder without an entry.
  if (!style || !face) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = environment.colorScheme === 'dark' ? style.dark : style.light;
  const filling = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });

  const drawTiles = (tiles: Tiles) =>
    tiles.rows.map((looks, row) => (
      <HStack key={row} spacing={tiles.gap}>
        {looks.map((look, column) => (
          <RoundedRectangle
            key={column}
            cornerRadius={tiles.radius}
            modifiers={[
              frame({ width: tiles.size, height: tiles.size }),
              foregroundStyle(colors[style.tiles[look].ink]),
              opacity(style.tiles[look].opacity),
            ]}
          />
        ))}
      </HStack>
    ));

  const draw = (part: Part, key: number): JSX.Element => {
    switch (part.kind) {
      case 'row':
        return (
          <HStack key={key} spacing={part.gap}>
            {part.parts.map(draw)}
          </HStack>
        );
      case 'column':
        return (
          <VStack key={key} spacing={part.gap} alignment="leading" modifiers={[filling]}>
            {part.parts.map(draw)}
          </VStack>
        );
      case 'spacer':
        return <Spacer key={key} minLength={0} />;
      case 'tiles':
        return (
          <VStack key={key} spacing={part.gap} alignment="leading">
            {drawTiles(part)}
          </VStack>
        );
      case 'tick':
        return (
          <Image
            key={key}
            systemName={part.done ? 'checkmark.circle.fill' : 'circle'}
            size={part.size}
            color={colors[part.ink]}
            modifiers={[frame({ width: part.size, height: part.size })]}
          />
        );
      case 'text':
        return (
          <Text
            key={key}
            modifiers={[
              font({ family: style.fonts[part.font].postScript, size: part.size }),
              foregroundStyle(colors[part.ink]),
              lineLimit(part.lines),
              minimumScaleFactor(part.lines > 1 ? 0.85 : 1),
            ]}
          >
            {part.text}
          </Text>
        );
    }
  };

  return (
    <HStack
      spacing={0}
      modifiers={[
        padding({ all: style.padding }),
        filling,
        // Only iOS 16 has neither content margins nor a container to paint.
        environment.widgetContentMargins
          ? containerBackground(colors.card, 'widget')
          : background(colors.card),
        dynamicTypeSize('large'),
        accessibilityElement('ignore'),
        accessibilityLabel(face.label),
        widgetURL(face.link),
      ]}
    >
      {face.parts.map(draw)}
    </HStack>
  );
}
