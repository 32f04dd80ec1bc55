import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/theme';
import { Button } from './Button';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { InSheetContext, Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  mode: 'date' | 'time';
  /** The chosen value in words, or nothing while there is none. */
  shown: string | undefined;
  startAt: Date;
  /** The date lies years away, too far to page to by months. */
  yearFirst?: boolean;
  onPick(moment: Date): void;
  onClear?(): void;
}

/** Opens the phone's own date or time picker: a dialog on Android, wheels on iOS. */
export function PickerField({ mode, shown, startAt, yearFirst, onPick, onClear, ...field }: Props) {
  const box = useFieldStyles();
  const { dark } = useTheme().palette;
  const [turning, setTurning] = useState<Date | null>(null);
  const inSheet = use(InSheetContext);
  const words = shown ?? `Choose a ${mode}`;

  function open() {
    Keyboard.dismiss();
    if (process.env.EXPO_OS !== 'android') return setTurning(startAt);
    DateTimePickerAndroid.open({
      mode,
      value: startAt,
      startOnYearSelection: yearFirst,
      onValueChange: (_, moment) => onPick(moment),
    });
  }

  function finish(moment: Date) {
    setTurning(null);
    onPick(moment);
  }

  // Among a sheet's own fields each turn counts at once, since that sheet's button may come next.
  function turn(moment: Date) {
    setTurning(moment);
    if (inSheet) onPick(moment);
  }

  const wheels = turning && (
    <>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={turning}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_, moment) => turn(moment)}
        style={styles.wheels}
      />
      <Button label="Done" kind={inSheet ? 'outlined' : 'filled'} onPress={() => finish(turning)} />
    </>
  );

  return (
    <Field {...field}>
      <Row>
        <Touchable
          aria-label={field.label}
          aria-valuetext={words}
          onPress={open}
          style={[box.box, styles.opener, !!field.error && box.invalid]}
        >
          <Text color={shown ? 'text' : 'muted'} style={styles.words}>
            {words}
          </Text>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="muted" />
        </Touchable>
        {!!shown && onClear && (
          <Button
            label={`Clear ${field.label.toLowerCase()}`}
            icon="close"
            iconOnly
            onPress={onClear}
          />
        )}
      </Row>
      {inSheet ? (
        wheels
      ) : (
        <Sheet visible={!!turning} title={field.label} onClose={() => setTurning(null)}>
          {wheels}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  wheels: { alignSelf: 'center' },
});
