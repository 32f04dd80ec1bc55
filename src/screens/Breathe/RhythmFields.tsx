import { StyleSheet } from 'react-native';
import type { ValueProps } from '../../components/ui/Field';
import { Column, Row } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useLargeText } from '../../hooks/useLargeText';
import type { Rhythm } from '../../rules/breathing';
import { typedRhythmSchema } from '../../rules/patternForm';
import { BreathCurve } from './BreathCurve';
import { describeRhythm } from './wording';

const FIELDS = [
  ['inhale', 'Inhale'],
  ['hold1', 'Hold after inhale'],
  ['exhale', 'Exhale'],
  ['hold2', 'Hold after exhale'],
  ['cycles', 'Cycles'],
] as const;

interface Props {
  values: Record<keyof Rhythm, string>;
  field(name: keyof Rhythm): ValueProps & { error?: string };
}

/** The counts of a pattern, with a picture of the breath that they make. */
export function RhythmFields({ values, field }: Props) {
  const cell = useLargeText() ? styles.whole : styles.half;
  const rhythm = typedRhythmSchema.safeParse(values).data;
  return (
    <Section title="Rhythm, in seconds">
      <Row gap="md" wrap style={styles.grid}>
        {FIELDS.map(([name, label]) => (
          <Column key={name} style={cell}>
            <TextField label={label} inputMode="numeric" selectTextOnFocus {...field(name)} />
          </Column>
        ))}
        <Column gap="xs" style={[cell, styles.preview]}>
          {rhythm && (
            <>
              <BreathCurve rhythm={rhythm} width={120} height={40} />
              <Text variant="label" color="muted" centered>
                {describeRhythm(rhythm)}
              </Text>
            </>
          )}
        </Column>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { width: '100%' },
  preview: { alignItems: 'center', alignSelf: 'flex-end' },
});
