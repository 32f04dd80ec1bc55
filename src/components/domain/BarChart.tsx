import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useColors } from '../../contexts/theme';
import { formatNumber } from '../../rules/format';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';

export interface Bar {
  value: number;
  /** Under the bar. With more than seven bars, label only every second or third. */
  label?: string;
  /** Amber, for the period that is still running. */
  current?: boolean;
}

interface Props {
  /** What the chart shows, with its figures, for those who can't see it. */
  description: string;
  bars: readonly Bar[];
  /** The top of the scale. Without it, a round number above the tallest bar. */
  max?: number;
  formatValue?(value: number): string;
}

const HEIGHT = 120;
const STUB = 3;
const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 16;
const BAR_SHARE = 0.62;
const WIDEST_BAR = 0.1;

const percent = (share: number) => `${share * 100}%` as const;

/** The next round number that can be halved. */
function roundUp(value: number): number {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(value)));
  return Math.max(1, Math.ceil(value / step)) * step;
}

const AxisText = ({ children }: { children: ReactNode }) => (
  <Text variant="tiny" color="muted" centered style={styles.axisText}>
    {children}
  </Text>
);

/** Fills the width of its card. */
export function BarChart({ description, bars, max, formatValue = formatNumber }: Props) {
  const colors = useColors();
  const top = max ?? roundUp(Math.max(0, ...bars.map(({ value }) => value)));
  const width = Math.min(BAR_SHARE / bars.length, WIDEST_BAR);
  const centreOf = (index: number) => (index + 0.5) / bars.length;

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View aria-hidden style={styles.scale}>
        {[top, top / 2, 0].map((value, index) => (
          <AxisText key={index}>{Number.isInteger(value) && formatValue(value)}</AxisText>
        ))}
      </View>
      <View aria-hidden style={styles.plot}>
        <Svg width="100%" height={HEIGHT}>
          {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
            <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.hairline} />
          ))}
          {bars.map(({ value, current }, index) => {
            const height = Math.max(STUB, value && Math.min(1, value / top) * HEIGHT);
            return (
              <Rect
                key={index}
                x={percent(centreOf(index) - width / 2)}
                y={HEIGHT - height}
                width={percent(width)}
                height={height}
                rx={Math.min(4, height / 2)}
                fill={colors[current ? 'amber' : value > 0 ? 'accent' : 'sunken']}
              />
            );
          })}
        </Svg>
        {bars.map(
          ({ label }, index) =>
            !!label && (
              <View key={index} style={[styles.label, { left: percent(centreOf(index)) }]}>
                <AxisText>{label}</AxisText>
              </View>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  scale: { height: HEIGHT + LABEL_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, paddingTop: LABEL_HEIGHT / 2, paddingBottom: LABEL_HEIGHT + 6 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
  axisText: { lineHeight: LABEL_HEIGHT },
});
