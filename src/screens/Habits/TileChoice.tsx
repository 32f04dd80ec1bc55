import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from '../../components/ui/Field';
import { Touchable } from '../../components/ui/Touchable';
import { themedStyles } from '../../contexts/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { radius, TOUCH } from '../../theme/tokens';

const INSET = 2.5;

/** A field of tiles, seven to a row where thumbs allow. */
export function TileField({
  role,
  children,
  ...field
}: FieldProps & { role: 'group' | 'radiogroup'; children: ReactNode }) {
  return (
    <Field {...field}>
      <View role={role} aria-label={field.label} style={useStyles().grid}>
        {children}
      </View>
    </Field>
  );
}

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  chosen: boolean;
  onPress(): void;
  children: ReactNode;
}

export function TileChoice({ label, chosen, children, ...props }: Props) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-checked={chosen}
      style={[styles.cell, largeText && styles.wide]}
    >
      <View style={[styles.tile, chosen && styles.chosen]}>{children}</View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -INSET },
  cell: { width: '14.28%', minWidth: TOUCH, padding: INSET, borderRadius: radius.field },
  wide: { width: '33.33%' },
  tile: {
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
