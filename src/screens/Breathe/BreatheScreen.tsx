import { useNavigation } from '@react-navigation/native';
import type { BreathPattern } from '../../../contract/content/pattern';
import { PracticeCard } from '../../components/domain/PracticeCard';
import { IconTile } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { usePlan } from '../../hooks/usePlan';
import { BreathCurve } from './BreathCurve';
import { usePlayerPreload } from './LazyPlayer';
import { usePatterns } from './usePatterns';
import { describePattern, GOALS } from './wording';

const PICTURE_WIDTH = 48;

export function BreatheScreen() {
  const { navigate } = useNavigation();
  const { offered, own } = usePatterns();
  const plan = usePlan();
  usePlayerPreload();

  const cardOf = (pattern: BreathPattern) => (
    <PracticeCard
      key={pattern.id}
      title={pattern.name}
      detail={describePattern(pattern)}
      picture={<BreathCurve rhythm={pattern} width={PICTURE_WIDTH} height={28} />}
      locked={plan.isLocked(pattern)}
      onPress={() =>
        plan.ifAllowed({ to: 'open', item: pattern }, () =>
          navigate('BreathSession', { id: pattern.id }),
        )
      }
    />
  );

  return (
    <Screen title="Breathe" subtitle="Slow the breath, and the mind follows.">
      {GOALS.map(({ value, heading }) => (
        <Section key={value} title={heading}>
          {offered.filter(({ goal }) => goal === value).map(cardOf)}
        </Section>
      ))}
      <Section title="Your own">
        {[...own].sort((a, b) => a.name.localeCompare(b.name)).map(cardOf)}
        <PracticeCard
          title="Make a pattern"
          detail="Choose your own counts"
          picture={<IconTile name="add" size={PICTURE_WIDTH} />}
          locked={!plan.allows({ to: 'makePattern' })}
          onPress={() => plan.ifAllowed({ to: 'makePattern' }, () => navigate('PatternForm'))}
        />
      </Section>
    </Screen>
  );
}
