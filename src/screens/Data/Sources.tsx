import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { SIZE_LIMIT_MB } from '../../rules/transfer/archive';

/** The files that can be brought in. */
export function Sources() {
  return (
    <>
      <RowGroup>
        <ListRow
          icon="grid-outline"
          tone="amber"
          title="Hodie"
          detail="An export, or one of its CSV files"
        />
        <ListRow icon="book-outline" title="Day One" detail="Its JSON export: entries and tags" />
        <ListRow icon="happy-outline" title="Daylio" detail="Its CSV export: moods and notes" />
        <ListRow
          icon="repeat-outline"
          title="Loop Habit Tracker"
          detail="Its CSV export: habits and history"
        />
      </RowGroup>
      <Text variant="small" color="muted" centered>
        You see a preview before anything changes. A file can hold up to {SIZE_LIMIT_MB} MB,
        unpacked.
      </Text>
    </>
  );
}
