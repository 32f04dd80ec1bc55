import { StyleSheet } from 'react-native';
import { Field } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import { formatCount } from '../../rules/format';
import { radius, space, TOUCH } from '../../theme/tokens';

const STARS = [1, 2, 3, 4, 5];

interface Props {
  value: number | null;
  onChange(value: number | null): void;
}

/** Tapping the chosen star again takes the rating back. */
export function RatingField({ value, onChange }: Props) {
  return (
    <Field label="Rating (optional)">
      <Row role="radiogroup" aria-label="Rating" gap="xs" style={styles.stars}>
        {STARS.map((stars) => {
          const lit = stars <= (value ?? 0);
          return (
            <Touchable
              key={stars}
              role="radio"
              aria-label={formatCount(stars, 'star')}
              aria-checked={stars === value}
              style={styles.star}
              onPress={() => onChange(stars === value ? null : stars)}
            >
              <Icon
                name={lit ? 'star' : 'star-outline'}
                size={30}
                color={lit ? 'amber' : 'outline'}
              />
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { marginLeft: -space.sm },
  star: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
