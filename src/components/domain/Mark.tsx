import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../contexts/theme';
import { mark } from '../../theme/mark';

export function Mark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${mark.extent} ${mark.extent}`} aria-hidden>
      <Path d={mark.lived} fill={colors.accent} />
      <Path d={mark.today} fill={colors.amber} />
      <Path d={mark.ahead} fill={colors.accent} opacity={mark.aheadOpacity} />
    </Svg>
  );
}
