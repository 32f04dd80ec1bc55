import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Chip } from './Chip';
import { Row } from './Layout';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  nameOf(option: Option): string;
  value: Option;
  onChange(value: NoInfer<Option>): void;
}

/** One choice out of many, in a row that scrolls sideways to the screen's edges. */
export function ChipStrip<Option>({ label, options, nameOf, value, onChange }: Props<Option>) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  chips: { paddingHorizontal: space.gutter },
});
