import { useState } from 'react';
import { z } from 'zod/v3';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { Column, Row } from '../../../components/ui/Layout';
import { RowGroup } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useStores } from '../../../contexts/stores';
import { themedStyles } from '../../../contexts/theme';
import { useForm } from '../../../hooks/useForm';
import { useToday } from '../../../hooks/useToday';
import { newTask, taskSchema } from '../../../rules/records/goal';
import { SIDE_NAMES, type Item } from '../../../rules/sitting';
import { space } from '../../../theme/tokens';

interface Props {
  item: Item;
  onChange(item: Item): void;
}

const nextStepSchema = z.object({ title: taskSchema.shape.title, dueToday: z.boolean() });

function MakeTask({ item, onChange }: Props) {
  const { records, notices } = useStores();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const form = useForm(
    nextStepSchema,
    { title: item.text, dueToday: true },
    async ({ title, dueToday }) => {
      // The task takes the worry's id, so that one worry makes one task.
      const saving = records.tasks.put(
        newTask({ id: item.id, title, dueDate: dueToday ? today : null }),
      );
      onChange({ ...item, task: title });
      if ((await saving) === 'saved') notices.show('Task added to your Inbox');
    },
  );

  return (
    <Row>
      <Chip
        label="Make it a task"
        aria-label={`Make it a task: ${item.text}`}
        icon="add"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Make it a task" onClose={() => setOpen(false)}>
        <TextField
          label="Task"
          hint="Word it as the first thing you can do."
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={form.submit}
          {...form.field('title')}
        />
        <RowGroup>
          <SwitchRow
            title="Due today"
            value={form.values.dueToday}
            onChange={form.field('dueToday').onChange}
          />
        </RowGroup>
        <Button label="Add task" onPress={form.submit} />
      </Sheet>
    </Row>
  );
}

export function SortedWorry({ item, onChange }: Props) {
  const other = item.side === 'mine' ? 'notMine' : 'mine';
  return (
    <Row style={useStyles().row}>
      <Column fill gap="xs">
        <Text>{item.text}</Text>
        {item.task ? (
          <Text variant="label" color="accent">
            Task: {item.task}
          </Text>
        ) : (
          item.side === 'mine' && <MakeTask item={item} onChange={onChange} />
        )}
      </Column>
      <Button
        label={`Move to ${SIDE_NAMES[other]}: ${item.text}`}
        icon="swap-vertical"
        iconOnly
        kind="text"
        onPress={() => onChange({ ...item, side: other })}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
