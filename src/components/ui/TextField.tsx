import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../contexts/theme';
import { typography, type TextVariant } from '../../theme/typography';
import { Field, useFieldStyles, type FieldProps, type ValueProps } from './Field';

export interface InputProps extends ValueProps, Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** Text entry in our fonts and colours, without a box: for the editor and for search. */
export function Input({ label, variant = 'body', onChange, style, ...props }: InputProps) {
  const { colors, dark } = useTheme().palette;
  const { lineHeight, ...font } = typography[variant].style;
  return (
    <TextInput
      aria-label={label}
      onChangeText={onChange}
      maxFontSizeMultiplier={typography[variant].maxScale}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      {...props}
      // A line height pushes single-line text off centre on iOS.
      style={[
        font,
        styles.input,
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        { color: colors.text },
        style,
      ]}
    />
  );
}

export function TextField({
  hideLabel,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: FieldProps & InputProps) {
  const box = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={props.label} hideLabel={hideLabel} hint={hint} error={error}>
      <Input
        {...props}
        aria-invalid={!!error}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          box.box,
          props.multiline && styles.tall,
          focused && box.focused,
          !!error && box.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { outlineWidth: 0, outlineStyle: 'solid', minWidth: 0 },
  tall: { minHeight: 132 },
});
