import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { useColors } from '../../contexts/theme';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

export const PLOT_HEIGHT = 120;

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 16;

export const percent = (share: number) => `${share * 100}%` as const;

/** The middle of one of `count` equal columns, as a share of the width. */
export const centreOf = (index: number, count: number) => (index + 0.5) / count;

interface Props {
  description: string;
  /** The names of the grid lines, from the top down. */
  scale: readonly string[];
  /** One for each column, where it has one. */
  labels: readonly (string | undefined)[];
  onWidth?(width: number): void;
  /** SVG shapes, between 0 and `PLOT_HEIGHT`. */
  children: ReactNode;
}

/** A chart's grid lines, axis labels and text alternative. */
export function ChartFrame({ description, scale, labels, onWidth, children }: Props) {
  const { hairline } = useColors();
  const lines = scale.map((_, index) => (index * PLOT_HEIGHT) / (scale.length - 1));
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View aria-hidden style={styles.scale}>
        {scale.map((name, index) => (
          <Text key={index} variant="tiny" color="muted" style={styles.name}>
            {name}
          </Text>
        ))}
      </View>
      <View
        aria-hidden
        onLayout={onWidth && (({ nativeEvent }) => onWidth(nativeEvent.layout.width))}
        style={styles.plot}
      >
        <Svg width="100%" height={PLOT_HEIGHT + LABEL_HEIGHT}>
          <G transform={`translate(0 ${LABEL_HEIGHT / 2})`}>
            {lines.map((y) => (
              <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={hairline} />
            ))}
            {children}
          </G>
        </Svg>
        {labels.map(
          (label, index) =>
            !!label && (
              <Text
                key={index}
                variant="tiny"
                color="muted"
                centered
                style={[styles.label, { left: percent(centreOf(index, labels.length)) }]}
              >
                {label}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  scale: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  name: { lineHeight: LABEL_HEIGHT },
  plot: { flex: 1, paddingBottom: LABEL_HEIGHT },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
