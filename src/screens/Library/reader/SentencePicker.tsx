import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { CheckMark } from '../../../components/ui/CheckMark';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { themedStyles } from '../../../contexts/theme';
import { excerptOf } from '../../../rules/library/excerpts';
import type { Range } from '../../../rules/library/ranges';
import { sentencesOf } from '../../../rules/library/sentences';
import { space } from '../../../theme/tokens';

// Of the screen's height, so that the button stays in sight below a long paragraph.
const LIST_SHARE = 0.55;

interface Props {
  paragraph: string;
  onSave(excerpt: string): void;
}

export function SentencePicker({ paragraph, onSave }: Props) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * LIST_SHARE;
  const sentences = useMemo(() => sentencesOf(paragraph), [paragraph]);
  const [chosen, setChosen] = useState(sentences.length === 1 ? sentences : []);
  const all = chosen.length === sentences.length;
  const toggle = (sentence: Range) =>
    setChosen((was) => sentences.filter((each) => was.includes(each) !== (each === sentence)));

  return (
    <>
      <Section
        title="Choose sentences"
        action={{ label: all ? 'None' : 'All', onPress: () => setChosen(all ? [] : sentences) }}
      >
        <Card flush>
          <ScrollView nestedScrollEnabled style={{ maxHeight }}>
            {sentences.map((sentence, order) => (
              <Touchable
                key={sentence.start}
                role="checkbox"
                aria-checked={chosen.includes(sentence)}
                onPress={() => toggle(sentence)}
                style={[styles.sentence, order > 0 && styles.divided]}
              >
                <CheckMark checked={chosen.includes(sentence)} />
                <Text variant="reading" style={styles.words}>
                  {paragraph.slice(sentence.start, sentence.end)}
                </Text>
              </Touchable>
            ))}
          </ScrollView>
        </Card>
      </Section>
      <Button
        label="Save highlight"
        size="large"
        disabled={chosen.length === 0}
        onPress={() => onSave(excerptOf(paragraph, chosen))}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  sentence: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  words: { flex: 1 },
}));
