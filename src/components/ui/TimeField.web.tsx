import { View } from 'react-native';
import { useTheme } from '../../contexts/theme';
import { TOUCH } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { Field, useFieldStyles, type FieldProps, type ValueProps } from './Field';

export function TimeField({ value, onChange, ...field }: FieldProps & ValueProps) {
  const box = useFieldStyles();
  const { colors, dark } = useTheme().palette;
  return (
    <Field {...field}>
      <View style={[box.box, { paddingVertical: 3 }, !!field.error && box.invalid]}>
        <input
          type="time"
          aria-label={field.label}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{
            fontFamily: typography.body.style.fontFamily,
            fontSize: typography.body.style.fontSize,
            minHeight: TOUCH,
            color: colors.text,
            colorScheme: dark ? 'dark' : 'light',
            background: 'none',
            border: 0,
            outline: 0,
          }}
        />
      </View>
    </Field>
  );
}
