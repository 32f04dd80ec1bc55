import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { Field } from '../../components/ui/Field';
import { Sheet } from '../../components/ui/Sheet';
import { useForm } from '../../hooks/useForm';
import { filtersSchema, type Filters } from '../../rules/journal/search';
import { ENTRY_TYPES, MOOD_NAMES, MOODS } from '../../rules/records/entry';
import { ChipChoices } from './ChipChoices';
import { useKnownTags } from './useKnownTags';
import { TYPE_NAMES } from './wording';

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
  onClose(): void;
}

export function FilterSheet({ filters, onChange, onClose }: Props) {
  const tags = useKnownTags();
  const typed = { ...filters, from: String(filters.from ?? ''), to: String(filters.to ?? '') };
  const { field, submit } = useForm(filtersSchema, typed, (chosen) => {
    onChange(chosen);
    onClose();
  });

  return (
    <Sheet visible title="Filters" onClose={onClose}>
      <Field label="Mood">
        <ChipChoices options={MOODS} nameOf={(mood) => MOOD_NAMES[mood]} {...field('moods')} />
      </Field>
      <Field label="Type">
        <ChipChoices
          options={ENTRY_TYPES}
          nameOf={(type) => TYPE_NAMES[type]}
          {...field('types')}
        />
      </Field>
      {tags.length > 0 && (
        <Field label="Tags">
          <ChipChoices options={tags} {...field('tags')} />
        </Field>
      )}
      <DateField label="From" optional {...field('from')} onSubmit={submit} />
      <DateField label="To" optional {...field('to')} onSubmit={submit} />
      <Button label="Show entries" onPress={submit} />
    </Sheet>
  );
}
