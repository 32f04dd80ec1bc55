import { useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { wrappingLine } from '../../../components/domain/TitleField';
import { growingInput } from '../../../components/ui/growingInput';
import { Text } from '../../../components/ui/Text';
import { Input } from '../../../components/ui/TextField';
import { themedStyles } from '../../../contexts/theme';
import { space, TOUCH } from '../../../theme/tokens';
import { useEntryField, type DraftProps } from './useEntryField';

interface Props extends DraftProps {
  autoFocus: boolean;
}

function Body({ draft, ...input }: Props & { ref: Ref<TextInput>; placeholder: string }) {
  const body = useEntryField(draft, 'body');
  // Writing that is continued goes on from its end. Once focused, the caret is the user's.
  const [caret, setCaret] = useState(input.autoFocus ? { start: body.value.length } : undefined);
  return (
    <Input
      label="Entry text"
      variant="reading"
      multiline
      {...input}
      {...body}
      selection={caret}
      onFocus={() => setCaret(undefined)}
      style={[StyleSheet.absoluteFill, useStyles().body]}
    />
  );
}

/** The title, the prompt and the body. `compact` leaves the body what room the keyboard spares. */
export function EntryText({ draft, autoFocus, compact }: Props & { compact: boolean }) {
  const styles = useStyles();
  const body = useRef<TextInput>(null);
  const title = useEntryField(draft, 'title');
  const prompt = useEntryField(draft, 'promptText').value;
  return (
    <>
      <Input
        label="Title"
        placeholder="Title"
        variant="serifHeading"
        {...wrappingLine({
          value: title.value ?? '',
          onChange: (text) => title.onChange(text || null),
        })}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => body.current?.focus()}
        style={[styles.title, growingInput]}
      />
      {!!prompt && (
        <View style={styles.prompt}>
          <Text variant="aside" color="accent" numberOfLines={compact ? 3 : undefined}>
            {prompt}
          </Text>
        </View>
      )}
      {/* The body scrolls within this frame, so the phone itself keeps the caret above the keys. */}
      <View style={[styles.frame, compact && styles.lowFrame]}>
        <Body
          ref={body}
          draft={draft}
          autoFocus={autoFocus}
          placeholder={prompt ? 'Begin anywhere.' : "What's on your mind?"}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  title: {
    minHeight: TOUCH,
    maxHeight: 3 * TOUCH,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
  },
  prompt: {
    marginVertical: space.sm,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.amber,
  },
  frame: { flexGrow: 1, minHeight: 220, marginTop: space.xs, marginHorizontal: -space.gutter },
  lowFrame: { minHeight: 2 * TOUCH },
  body: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.sm },
}));
