import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { ScreenTitle } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { useToday } from '../../hooks/useToday';
import { deletedEntries } from '../../rules/journal/months';
import { hasFilters } from '../../rules/journal/search';
import { space } from '../../theme/tokens';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { JournalCalendar } from './JournalCalendar';
import { SearchField } from './SearchField';
import type { Browsing } from './useBrowsing';
import { countEntries } from './wording';

export function JournalHeader({ browsing, onNew }: { browsing: Browsing; onNew(): void }) {
  const { months, query, filters, calendar, searching, found, choose } = browsing;
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  const [filtering, setFiltering] = useState(false);
  const anyDeleted = useMemo(() => deletedEntries(months).length > 0, [months]);
  const filterProps = { filters, onChange: (next: typeof filters) => choose({ filters: next }) };

  return (
    <Column gap="md">
      <ScreenTitle
        atTop
        title="Journal"
        actions={<Button label="New" icon="add" size="small" onPress={onNew} />}
      />
      <Row wrap>
        <SearchField value={query} onChange={(typed) => choose({ query: typed })} />
        <Button
          label="Filters"
          icon="options-outline"
          iconOnly
          kind={hasFilters(filters) ? 'filled' : 'outlined'}
          onPress={() => setFiltering(true)}
        />
        <Button
          label="Calendar"
          icon="calendar-outline"
          iconOnly
          kind={calendar ? 'filled' : 'outlined'}
          aria-expanded={!!calendar}
          onPress={() => choose({ calendar: calendar ? null : { month: filters.to ?? today } })}
        />
      </Row>
      {hasFilters(filters) && <FilterChips {...filterProps} />}
      {calendar && <JournalCalendar browsing={browsing} place={calendar} />}
      {searching && found.entries.length > 0 && (
        <Text variant="small" color="muted" role="status" style={styles.count}>
          {found.rest === 'more' && 'More than '}
          {countEntries(found.entries.length)} found
        </Text>
      )}
      {anyDeleted && !searching && !calendar && (
        <Button
          label="Recently deleted"
          icon={largeText ? undefined : 'trash-outline'}
          kind="text"
          size="small"
          onPress={() => navigation.navigate('RecentlyDeleted')}
          style={styles.deleted}
        />
      )}
      {filtering && <FilterSheet {...filterProps} onClose={() => setFiltering(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { marginLeft: space.xs },
  deleted: { alignSelf: 'flex-start', marginTop: -space.xs, marginLeft: -space.md },
});
