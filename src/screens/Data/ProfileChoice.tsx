import { View } from 'react-native';
import { CheckMark } from '../../components/ui/CheckMark';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { formatClockTime, formatDay } from '../../rules/format';
import type { Profile } from '../../rules/records/profile';
import { palettes } from '../../theme/palettes';

interface Props {
  here: Profile;
  inFile: Profile;
  takeProfile: boolean;
  onChange(takeProfile: boolean): void;
}

const QUESTION = 'Which profile to keep';

const describe = ({ birthDate, lifespanYears, theme, reminderTime }: Profile) =>
  [
    `Born ${formatDay(birthDate)}`,
    `lifespan ${lifespanYears}`,
    `${theme === 'system' ? theme : palettes[theme].label} theme`,
    reminderTime ? `reminder at ${formatClockTime(reminderTime)}` : 'no reminder',
  ].join(', ');

export function ProfileChoice({ here, inFile, takeProfile, onChange }: Props) {
  const option = (title: string, profile: Profile, takes: boolean) => (
    <ListRow
      role="radio"
      aria-checked={takes === takeProfile}
      title={title}
      detail={describe(profile)}
      trailing={<CheckMark checked={takes === takeProfile} />}
      onPress={() => onChange(takes)}
    />
  );
  return (
    <Section title={QUESTION}>
      <View role="radiogroup" aria-label={QUESTION}>
        <RowGroup>
          {option('The one on this device', here, false)}
          {option('The one in the file', inFile, true)}
        </RowGroup>
      </View>
    </Section>
  );
}
