import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';
import { MonthCalendar } from '../../../components/domain/MonthCalendar';
import { Button } from '../../../components/ui/Button';
import { DateField } from '../../../components/ui/DateField';
import { Sheet } from '../../../components/ui/Sheet';
import { useForm } from '../../../hooks/useForm';
import { useLargeText } from '../../../hooks/useLargeText';
import { useToday } from '../../../hooks/useToday';
import type { Day } from '../../../rules/days';
import { formatDay } from '../../../rules/format';
import { entryDaySchema } from '../../../rules/journal/writing';
import { space } from '../../../theme/tokens';
import { useEntryField, type DraftProps } from './useEntryField';

function DayChooser({ chosen, onChoose }: { chosen: Day; onChoose(day: Day): void }) {
  const [month, setMonth] = useState(chosen);
  const schema = z.object({ day: entryDaySchema(useToday()) });
  const form = useForm(schema, { day: String(chosen) }, ({ day }) => onChoose(day));
  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        lookOf={(day) => (day === chosen ? { fill: 'solid', says: 'chosen' } : {})}
        onPressDay={onChoose}
      />
      <DateField label="Date" {...form.field('day')} onSubmit={form.submit} />
      <Button label="Set date" onPress={form.submit} />
    </>
  );
}

/** The editor's heading, which opens backdating. Its sheet stays while it is `hidden`. */
export function EntryDate({ draft, hidden }: DraftProps & { hidden: boolean }) {
  const day = useEntryField(draft, 'day');
  const [choosing, setChoosing] = useState(false);
  const words = formatDay(day.value, useLargeText() ? 'medium' : 'full');
  return (
    <>
      {!hidden && (
        <View role="heading" style={styles.heading}>
          <Button
            label={words}
            aria-label={`${words}, change date`}
            icon="calendar-outline"
            kind="text"
            size="small"
            onPress={() => setChoosing(true)}
          />
        </View>
      )}
      <Sheet visible={choosing} title="Day of this entry" onClose={() => setChoosing(false)}>
        <DayChooser
          chosen={day.value}
          onChoose={(chosen) => {
            setChoosing(false);
            day.onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', marginHorizontal: -space.lg },
});
