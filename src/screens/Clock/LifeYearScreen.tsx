import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { YearStepper } from '../../components/domain/YearStepper';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { useLargeText } from '../../hooks/useLargeText';
import { useParams } from '../../hooks/useParams';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { lifeClock } from '../../rules/clock';
import { addDays, yearOf, type Day } from '../../rules/days';
import { formatDay } from '../../rules/format';
import { firstDayOfWeek, yearsBegun, type LifeYear } from '../../rules/lifeWeeks';
import { ChoiceTiles } from './ChoiceTiles';
import { usePractisedWeeks } from './usePractisedWeeks';

const yearAt = (birthDate: Day, age: number) => Number(yearOf(birthDate)) + age;

function Years(props: { birthDate: Day; years: LifeYear[]; onChoose(age: number): void }) {
  const { birthDate, years, onChoose } = props;
  const practised = usePractisedWeeks(birthDate, { from: birthDate, to: useToday() });
  const choices = years.map(({ age, weeks }) => ({
    title: String(age),
    detail: String(yearAt(birthDate, age)),
    label: `Age ${age}, ${yearAt(birthDate, age)}`,
    practised: weeks.some((week) => practised?.has(week)),
    current: age === years.length - 1,
    onPress: () => onChoose(age),
  }));
  return <ChoiceTiles choices={choices.reverse()} />;
}

function Weeks({ birthDate, weeks, now }: { birthDate: Day; weeks: number[]; now: number }) {
  const navigation = useNavigation();
  const from = firstDayOfWeek(birthDate, Math.min(...weeks));
  const practised = usePractisedWeeks(birthDate, { from, to: addDays(from, weeks.length * 7 - 1) });
  const choices = weeks.map((week) => {
    const start = firstDayOfWeek(birthDate, week);
    const [date, month] = [Number(start.slice(8)), formatDay(start, 'monthShort')];
    return {
      title: String(date),
      detail: month,
      label: `Week of ${date} ${month} ${yearOf(start)}`,
      practised: !!practised?.has(week),
      current: week === now,
      disabled: week > now,
      onPress: () => navigation.navigate('WeekMementos', { start }),
    };
  });
  return <ChoiceTiles choices={choices} />;
}

export default function LifeYearScreen() {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'LifeYear'>>();
  const profile = useProfile();
  const { birthDate } = profile;
  const { weeksLived } = lifeClock(profile, useToday());
  const years = useMemo(() => yearsBegun(profile, weeksLived), [profile, weeksLived]);
  const year = years[Number(useParams<'LifeYear'>().age)];
  const [choosing, setChoosing] = useState(false);
  const largeText = useLargeText();
  if (!year) return <GoneScreen what="year" />;

  function show(age: number) {
    setChoosing(false);
    navigation.setParams({ age: String(age) });
  }

  return (
    <Screen title="Revisit a week" subtitle="Weeks with practice are filled in.">
      <YearStepper value={year.age} min={0} max={years.length - 1} onChange={show}>
        <Button
          label={`Age ${year.age} · ${yearAt(birthDate, year.age)}`}
          accessibilityHint="Lists every year"
          icon={largeText ? undefined : 'calendar-outline'}
          size={largeText ? 'small' : 'medium'}
          kind="outlined"
          onPress={() => setChoosing(true)}
          style={styles.year}
        />
      </YearStepper>
      <Weeks birthDate={birthDate} weeks={year.weeks} now={weeksLived} />
      <Sheet visible={choosing} title="Choose a year" onClose={() => setChoosing(false)}>
        <Years birthDate={birthDate} years={years} onChoose={show} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ year: { flexShrink: 1 } });
