import { Text } from 'react-native';
import { themedStyles } from '../../contexts/theme';
import { covers, cutAt, type Range } from '../../rules/library/ranges';

export interface Marks {
  /** The user's highlights. */
  saved?: readonly Range[];
  /** What a search or a quote led to. */
  found?: readonly Range[];
}

interface Props extends Marks {
  text: string;
  /** Where this text starts in the longer one that the marks count from. */
  start?: number;
}

/** Goes inside a `Text`, and takes its font. */
export function MarkedText({ text, start = 0, saved = [], found = [] }: Props) {
  const styles = useStyles();
  return cutAt({ start, end: start + text.length }, [...saved, ...found]).map((piece) => {
    const words = text.slice(piece.start - start, piece.end - start);
    const mark = covers(saved, piece.start) ? 'highlight' : covers(found, piece.start) && 'found';
    return mark ? (
      <Text key={piece.start} testID={mark} style={styles[mark]}>
        {words}
      </Text>
    ) : (
      words
    );
  });
}

// Translucent, like a marker pen: the palettes' soft tints are too close to the page.
const useStyles = themedStyles((colors) => ({
  highlight: { backgroundColor: `${colors.amber}52` },
  found: { backgroundColor: `${colors.accent}1A`, color: colors.accent },
}));
