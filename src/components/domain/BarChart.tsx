import { Rect } from 'react-native-svg';
import { useColors } from '../../contexts/theme';
import { formatNumber } from '../../rules/format';
import { centreOf, ChartFrame, percent, PLOT_HEIGHT } from './ChartFrame';

interface Bar {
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

const STUB = 3;
const BAR_SHARE = 0.62;
const WIDEST_BAR = 0.1;

/** The next round number that can be halved. */
function roundUp(value: number): number {
  const step = Math.max(2, 10 ** Math.floor(Math.log10(value)));
  return Math.max(1, Math.ceil(value / step)) * step;
}

/** Fills the width of its card. */
export function BarChart({ description, bars, max, formatValue = formatNumber }: Props) {
  const colors = useColors();
  const top = max || roundUp(Math.max(0, ...bars.map(({ value }) => value)));
  const width = Math.min(BAR_SHARE / bars.length, WIDEST_BAR);

  return (
    <ChartFrame
      description={description}
      scale={[top, top / 2, 0].map((value) => (Number.isInteger(value) ? formatValue(value) : ''))}
      labels={bars.map(({ label }) => label)}
    >
      {bars.map(({ value, current }, index) => {
        const height = Math.max(STUB, Math.min(1, value / top) * PLOT_HEIGHT);
        return (
          <Rect
            key={index}
            x={percent(centreOf(index, bars.length) - width / 2)}
            y={PLOT_HEIGHT - height}
            width={percent(width)}
            height={height}
            rx={Math.min(4, height / 2)}
            fill={colors[current ? 'amber' : value > 0 ? 'accent' : 'sunken']}
          />
        );
      })}
    </ChartFrame>
  );
}
