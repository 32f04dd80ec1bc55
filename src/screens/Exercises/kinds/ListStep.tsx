import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { TextField } from '../../../components/ui/TextField';
import { useStores } from '../../../contexts/stores';
import { withTypedItem, type Step } from '../../../rules/sitting';
import { space } from '../../../theme/tokens';

export function ListStep({
  step,
  onChange,
}: {
  step: Step;
  onChange(answer: Partial<Step>): void;
}) {
  const { newId } = useStores().services;
  const add = () => onChange(withTypedItem(step, newId));
  return (
    <>
      <Row>
        <Column fill>
          <TextField
            label={step.prompt}
            hideLabel
            placeholder={step.items.length > 0 ? 'Add another' : 'Add the first'}
            autoFocus
            returnKeyType="next"
            // The keyboard stays for the next item. react-native-web knows only the older name.
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={add}
            value={step.text}
            onChange={(text) => onChange({ text })}
          />
        </Column>
        <Button
          label="Add to the list"
          icon="add"
          iconOnly
          size="medium"
          disabled={step.text.trim() === ''}
          onPress={add}
        />
      </Row>
      {step.items.length > 0 && (
        <RowGroup>
          {step.items.map((item) => (
            <ListRow
              key={item.id}
              title={item.text}
              trailing={
                <Button
                  label={`Remove: ${item.text}`}
                  icon="close"
                  iconOnly
                  kind="text"
                  onPress={() => onChange({ items: step.items.filter((each) => each !== item) })}
                  style={styles.remove}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ remove: { margin: -space.sm } });
