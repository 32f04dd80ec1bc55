import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Segmented } from '../../components/ui/Segmented';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useChangeProfile, useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { lifeClock } from '../../rules/clock';
import { formatCount, formatDay } from '../../rules/format';
import { WidgetPreview } from '../../widgets/WidgetPreview';
import { ClockFigures } from './ClockFigures';
import { LifeCard } from './LifeCard';

const WIDGET_CHOICES = [
  { value: 'clock', label: 'Clock' },
  { value: 'quote', label: 'Quote' },
  { value: 'habits', label: 'Habits' },
] as const;

export default function ClockScreen() {
  const navigation = useNavigation();
  const profile = useProfile();
  const change = useChangeProfile();
  const clock = lifeClock(profile, useToday());
  const { birthDate, lifespanYears } = profile;
  const edit = () => navigation.navigate('EditClock');

  return (
    <Screen
      title="Mortality clock"
      subtitle={
        clock.bonusDays > 0
          ? 'Past your estimate, each day is a gift.'
          : 'An estimate of the time you have to use.'
      }
      actions={<Button label="Edit clock" icon="create-outline" iconOnly onPress={edit} />}
    >
      <ClockFigures clock={clock} />
      <LifeCard birthDate={birthDate} lifespanYears={lifespanYears} />
      <Section title="Your clock">
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title="Birth date"
            detail={formatDay(birthDate, 'long')}
            onPress={edit}
          />
          <ListRow
            icon="hourglass-outline"
            title="Expected lifespan"
            detail={`${formatCount(lifespanYears, 'year')}, to ${formatDay(clock.endsOn, 'long')}`}
            onPress={edit}
          />
          <SwitchRow
            icon="sunny-outline"
            title="Show on Today"
            value={profile.showClock}
            onChange={(showClock) => change({ showClock })}
          />
        </RowGroup>
      </Section>
      <Section title="Home-screen widget">
        <Segmented
          label="The widget shows"
          options={WIDGET_CHOICES}
          value={profile.widgetMode}
          onChange={(widgetMode) => change({ widgetMode })}
        />
        <WidgetPreview />
      </Section>
    </Screen>
  );
}
