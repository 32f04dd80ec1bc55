import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChipStrip } from '../../components/ui/ChipStrip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/Layout';
import { Page } from '../../components/ui/Page';
import { ScreenTitle } from '../../components/ui/Screen';
import { spanOfYear } from '../../rules/history';
import type { MementoKind } from '../../rules/mementos';
import { space } from '../../theme/tokens';
import { KINDS } from './kinds';
import { OnThisDayCard } from './OnThisDayCard';
import { Timeline } from './Timeline';
import { useMementos } from './useMementos';

const PAGE = 20;
const FILTERS = [undefined, ...(Object.keys(KINDS) as MementoKind[])];

const NOTHING_AT_ALL = {
  ...KINDS.journal.empty,
  title: 'Your days will gather here',
  message: 'Entries, saved quotes, practice and achieved goals make one timeline.',
};

function NoMementos({ kind }: { kind?: MementoKind }) {
  const linkTo = useLinkTo();
  const { action, link, ...words } = kind ? KINDS[kind].empty : NOTHING_AT_ALL;
  return (
    <Column testID="no-mementos" style={styles.empty}>
      <EmptyState
        {...words}
        icon={kind ? KINDS[kind].icon : 'grid-outline'}
        action={{ label: action, onPress: () => linkTo(link) }}
      />
    </Column>
  );
}

export default function MementosScreen() {
  const navigation = useNavigation();
  const [query, setQuery] = useState<{ kind?: MementoKind; enough: number }>({ enough: PAGE });
  const { mementos, more } = useMementos({ ...query, spanIn: spanOfYear });

  const header = (
    <>
      <ScreenTitle
        atTop
        title="Mementos"
        subtitle="What you wrote, kept and did."
        actions={
          <Button
            label="Insights"
            icon="stats-chart-outline"
            kind="outlined"
            size="small"
            onPress={() => navigation.navigate('Insights')}
          />
        }
      />
      <Column style={styles.filters}>
        <ChipStrip
          label="Type of memento"
          options={FILTERS}
          nameOf={(kind) => (kind ? KINDS[kind].filter : 'All')}
          value={query.kind}
          onChange={(kind) => setQuery({ kind, enough: PAGE })}
        />
      </Column>
      {!query.kind && <OnThisDayCard />}
    </>
  );

  return (
    <Page fixed>
      <Timeline
        {...{ mementos, more, header }}
        empty={<NoMementos kind={query.kind} />}
        onEndReached={() => more && setQuery({ ...query, enough: mementos.length + PAGE })}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  filters: { marginTop: space.sm },
});
