import { CheckMark } from '../../components/ui/CheckMark';
import { Chip } from '../../components/ui/Chip';
import { DateField } from '../../components/ui/DateField';
import { Field, type ValueProps } from '../../components/ui/Field';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { useToday } from '../../hooks/useToday';
import { addDays } from '../../rules/days';
import type { Goal } from '../../rules/records/goal';

const SHORTCUTS = { Today: 0, Tomorrow: 1, 'In a week': 7 };

export function DueDateField(field: ValueProps & { error?: string; onSubmit(): void }) {
  const today = useToday();
  return (
    <Column gap="sm">
      <DateField label="Due date" hint="Optional" optional {...field} />
      <Row wrap>
        {Object.entries(SHORTCUTS).map(([label, ahead]) => {
          const day = addDays(today, ahead);
          const chosen = field.value === day;
          return (
            <Chip
              key={label}
              label={label}
              selected={chosen}
              onPress={() => field.onChange(chosen ? '' : day)}
            />
          );
        })}
      </Row>
    </Column>
  );
}

interface GoalFieldProps {
  goals: readonly Goal[];
  value: string | null;
  onChange(goalId: string | null): void;
}

export function GoalField({ goals, value, onChange }: GoalFieldProps) {
  return (
    <Field label="Goal">
      <Column role="radiogroup" aria-label="Goal">
        <RowGroup>
          {[{ id: null, title: 'None, keep in Inbox' }, ...goals].map(({ id, title }) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === value}
              icon={id ? 'flag-outline' : 'file-tray-outline'}
              tone={id ? 'accent' : 'muted'}
              title={title}
              trailing={<CheckMark checked={id === value} />}
              onPress={() => onChange(id)}
            />
          ))}
        </RowGroup>
      </Column>
    </Field>
  );
}
