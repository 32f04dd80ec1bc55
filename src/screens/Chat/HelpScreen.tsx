import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { CrisisCard } from './CrisisCard';

export default function HelpScreen() {
  return (
    <Screen title="Get help now" subtitle="You don't have to face this alone.">
      <CrisisCard />
      <Section title="Until you reach someone">
        <RowGroup>
          <ListRow icon="people-outline" title="Go where other people are" />
          <ListRow icon="shield-outline" title="Move away from anything that could hurt you" />
        </RowGroup>
      </Section>
    </Screen>
  );
}
