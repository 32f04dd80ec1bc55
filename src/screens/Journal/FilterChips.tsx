import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { formatDay } from '../../rules/format';
import type { Filters } from '../../rules/journal/search';
import { tagLine } from '../../rules/journal/tags';
import { MOOD_NAMES } from '../../rules/records/entry';
import { TYPE_NAMES } from './wording';

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

/** The filters in force. A tap takes one away. */
export function FilterChips({ filters, onChange }: Props) {
  const { moods, types, tags, from, to } = filters;
  const chip = (label: string | null, cleared: Partial<Filters>) =>
    !!label && (
      <Chip
        label={label}
        aria-label={`Remove filter: ${label}`}
        icon="close"
        onPress={() => onChange({ ...filters, ...cleared })}
      />
    );
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {chip(moods.map((mood) => MOOD_NAMES[mood]).join(', '), { moods: [] })}
      {chip(types.map((type) => TYPE_NAMES[type]).join(', '), { types: [] })}
      {chip(tagLine(tags), { tags: [] })}
      {chip(from && `From ${formatDay(from)}`, { from: null })}
      {chip(to && `To ${formatDay(to)}`, { to: null })}
    </Row>
  );
}
