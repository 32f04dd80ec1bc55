import { useState } from 'react';
import { Path } from 'react-native-svg';
import { centreOf, ChartFrame, PLOT_HEIGHT } from '../../components/domain/ChartFrame';
import { useTheme } from '../../contexts/theme';
import { nearestMood } from '../../rules/insights';
import { MOOD_NAMES, MOODS } from '../../rules/records/entry';

interface Point {
  x: number;
  y: number;
}

interface Props {
  description: string;
  /** A column without a mood gets no dot, and the line passes over it. */
  columns: readonly { average?: number; label?: string }[];
}

const SCALE = MOODS.map((mood) => MOOD_NAMES[mood]).reverse();
const DOT = 4;

/** Level at each point, so that it never swings past a mood that was really noted. */
const curveThrough = (points: readonly Point[]) =>
  points
    .map(({ x, y }, index) => {
      const before = points[index - 1];
      if (!before) return `M${x} ${y}`;
      const middle = (before.x + x) / 2;
      return `C${middle} ${before.y} ${middle} ${y} ${x} ${y}`;
    })
    .join('');

const halfDot = (across: number) => `a${DOT} ${DOT} 0 1 0 ${across * DOT} 0`;

const dotsAt = (points: readonly Point[]) =>
  points.map(({ x, y }) => `M${x - DOT} ${y}${halfDot(2)}${halfDot(-2)}`).join('');

export function MoodLine({ description, columns }: Props) {
  const { colors, moods } = useTheme().palette;
  const [width, setWidth] = useState(0);
  const points = columns.flatMap(({ average }, index) =>
    average && width
      ? {
          x: centreOf(index, columns.length) * width,
          y: (PLOT_HEIGHT * (MOODS.length - average)) / (MOODS.length - 1),
          mood: nearestMood(average),
        }
      : [],
  );
  const curve = curveThrough(points);

  return (
    <ChartFrame
      description={description}
      scale={SCALE}
      labels={columns.map(({ label }) => label)}
      onWidth={setWidth}
    >
      {points[0] && (
        <>
          <Path
            d={`${curve}V${PLOT_HEIGHT}H${points[0].x}z`}
            fill={colors.accent}
            fillOpacity={0.08}
          />
          <Path testID="mood-line" d={curve} fill="none" stroke={colors.accent} strokeWidth={2} />
          {MOODS.map((mood) => (
            <Path
              key={mood}
              d={dotsAt(points.filter((point) => point.mood === mood))}
              fill={moods[mood]}
              stroke={colors.card}
              strokeWidth={1.5}
            />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
