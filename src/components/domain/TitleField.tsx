import { StyleSheet } from 'react-native';
import type { ValueProps } from '../ui/Field';
import { growingInput } from '../ui/growingInput';
import { TextField } from '../ui/TextField';

/** Props for an input that wraps, so that all of a long title shows, but holds no line break. */
export const wrappingLine = ({ value, onChange }: ValueProps) => ({
  value,
  onChange: (text: string) => onChange(text.replace(/[\r\n]+/g, ' ')),
  multiline: true,
  // Makes Enter submit. react-native-web does not know `submitBehavior`.
  blurOnSubmit: true,
});

interface Props extends ValueProps {
  label?: string;
  placeholder: string;
  error?: string;
  /** Enter was pressed in a browser. A phone's Done key only uncovers the rest of the form. */
  onSubmit(): void;
}

/** The first field of a form, which takes the focus if it opens empty. */
export const TitleField = ({ label = 'Title', onSubmit, ...field }: Props) => (
  <TextField
    {...field}
    {...wrappingLine(field)}
    label={label}
    autoFocus={!field.value}
    enterKeyHint="done"
    onSubmitEditing={process.env.EXPO_OS === 'web' ? onSubmit : undefined}
    style={[styles.input, growingInput]}
  />
);

const styles = StyleSheet.create({ input: { minHeight: 52 } });
