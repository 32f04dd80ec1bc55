import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { WeekGrid } from '../../components/domain/WeekGrid';
import { Card } from '../../components/ui/Card';
import { useTheme } from '../../contexts/theme';
import { useToday } from '../../hooks/useToday';
import { lifeClock, type Life } from '../../rules/clock';
import { formatCount } from '../../rules/format';
import { lifeYears } from '../../rules/lifeWeeks';
import { Step } from './Step';

const FILL_MS = 1600;

/** The last step: the user's own weeks fill in, down to this one. */
export function FirstWeeks({ life }: { life: Life }) {
  const { weeksLived } = lifeClock(life, useToday());
  const years = useMemo(() => lifeYears(life, weeksLived), [life, weeksLived]);
  const [filling] = useState(() => new Animated.Value(0));
  const [filled, setFilled] = useState(useTheme().reducedMotion);

  useEffect(() => {
    if (filled) return;
    const animation = Animated.timing(filling, {
      toValue: 1,
      duration: FILL_MS,
      easing: Easing.inOut(Easing.cubic),
      // The native driver can't animate a height.
      useNativeDriver: false,
    });
    animation.start(({ finished }) => setFilled(finished));
    return () => animation.stop();
  }, [filling, filled]);

  return (
    <Step
      title={`${formatCount(weeksLived, 'week')} so far`}
      message="Each tile is a week of your life. The amber one is this week, and it is yours to use."
    >
      <Card aria-busy={!filled}>
        <WeekGrid years={years} thisWeek={weeksLived} filling={filled ? undefined : filling} />
      </Card>
    </Step>
  );
}
