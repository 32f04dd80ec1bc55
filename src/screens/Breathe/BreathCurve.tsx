import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../contexts/theme';
import { cycleSeconds, FULLNESS, phasesOf, type Rhythm } from '../../rules/breathing';

const STROKE = 2;

interface Props {
  rhythm: Rhythm;
  width: number;
  height: number;
}

/** One cycle as a line that rises with the inhale and falls with the exhale. */
export function BreathCurve({ rhythm, width, height }: Props) {
  const { accent, accentSoft } = useColors();
  const curves = phasesOf(rhythm).map((phase) => {
    const run = (rhythm[phase] / cycleSeconds(rhythm)) * (width - 2 * STROKE);
    const drop = (FULLNESS[phase].from - FULLNESS[phase].to) * (height - 2 * STROKE);
    return `c${run / 2} 0 ${run / 2} ${drop} ${run} ${drop}`;
  });
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={`M${STROKE} ${height - STROKE}${curves.join('')}`}
          fill={accentSoft}
          stroke={accent}
          strokeWidth={STROKE}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
