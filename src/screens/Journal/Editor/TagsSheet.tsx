import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { TextField } from '../../../components/ui/TextField';
import { typedTagsSchema, withTags } from '../../../rules/journal/tags';
import { ChipChoices } from '../ChipChoices';
import { useKnownTags } from '../useKnownTags';

interface Props {
  value: string[];
  onChange(tags: string[]): void;
  onClose(): void;
}

export function TagsSheet({ value, onChange, onClose }: Props) {
  const known = useKnownTags();
  // A tag that is switched off keeps its place, so it can be switched on again.
  const [own, setOwn] = useState(value);
  const [typed, setTyped] = useState('');
  const offered = [...new Set([...own, ...known])];
  const { data: added, error } = typedTagsSchema.safeParse(typed);

  function addTyped() {
    if (!added?.length) return;
    setOwn(withTags(own, added, offered));
    onChange(withTags(value, added, offered));
    setTyped('');
  }

  function finish() {
    addTyped();
    if (!error) onClose();
  }

  return (
    <Sheet visible title="Tags" onClose={finish}>
      <TextField
        label="New tag"
        hint="Put commas between several."
        error={error?.issues[0]?.message}
        value={typed}
        onChange={setTyped}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        blurOnSubmit={!typed}
        onSubmitEditing={addTyped}
      />
      <ChipChoices options={offered} value={value} onChange={onChange} />
      <Button label="Done" onPress={finish} />
    </Sheet>
  );
}
