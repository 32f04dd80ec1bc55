import { Text as Span } from 'react-native';
import { MoodLabel } from '../../components/domain/Mood';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { themedStyles } from '../../contexts/theme';
import { excerpt, splitAtMatch } from '../../rules/journal/excerpt';
import { tagLine } from '../../rules/journal/tags';
import type { Entry } from '../../rules/records/entry';
import { space } from '../../theme/tokens';
import { fonts, typeStyle } from '../../theme/typography';
import { TYPE_NAMES } from './wording';

interface Props {
  entry: Entry;
  /** What was searched for, to be shown and marked. */
  words?: readonly string[];
}

/** The lines that stand for an entry in a list. */
export function EntrySummary({ entry, words = [] }: Props) {
  const styles = useStyles();
  const [title, prompt, body] = [entry.title, entry.promptText, entry.body].map((text) =>
    excerpt(text ?? '', words),
  );
  const notes = [entry.type === 'exercise' && TYPE_NAMES.exercise, tagLine(entry.tags)]
    .filter(Boolean)
    .join(' · ');

  function marked(text: string) {
    const [before, match, after] = splitAtMatch(text, words);
    return (
      <>
        {before}
        {!!match && (
          <Span testID="match" style={styles.match}>
            {match}
          </Span>
        )}
        {after}
      </>
    );
  }

  return (
    <>
      {!!title && (
        <Text numberOfLines={2} style={styles.title}>
          {marked(title)}
        </Text>
      )}
      {!!prompt && (
        <Text color="accent" numberOfLines={2} style={styles.prompt}>
          {marked(prompt)}
        </Text>
      )}
      {!!body && (
        <Text numberOfLines={title || prompt ? 2 : 3} style={styles.body}>
          {marked(body)}
        </Text>
      )}
      {(entry.mood !== null || !!notes) && (
        <Row wrap style={styles.notes}>
          {entry.mood !== null && <MoodLabel mood={entry.mood} />}
          {!!notes && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {marked(notes)}
            </Text>
          )}
        </Row>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  title: typeStyle(fonts.serifBold, 17, 24).style,
  prompt: typeStyle(fonts.serifItalic, 15, 23).style,
  body: typeStyle(fonts.serif, 15, 23).style,
  match: { backgroundColor: colors.amberSoft, color: colors.amberText },
  notes: { columnGap: space.md, rowGap: 0, marginTop: 2 },
}));
