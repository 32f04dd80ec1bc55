import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { useFieldStyles, type ValueProps } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Input } from '../../components/ui/TextField';
import { themedStyles } from '../../contexts/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { radius, space, TOUCH } from '../../theme/tokens';

export function SearchField({ value, onChange }: ValueProps) {
  const styles = useStyles();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[styles.pill, useLargeText() && styles.wholeLine, focused && field.focused]}>
      <Icon name="search-outline" size={18} color="muted" />
      <Input
        label="Search journal"
        placeholder="Search"
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {!!value && (
        <Button
          label="Clear search"
          icon="close"
          iconOnly
          kind="text"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  wholeLine: { flexBasis: '100%' },
  pill: {
    flexGrow: 1,
    flexBasis: 0,
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  input: { flex: 1, minHeight: TOUCH, padding: 0 },
}));
