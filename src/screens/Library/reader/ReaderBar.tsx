import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column, Row } from '../../../components/ui/Layout';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { themedStyles } from '../../../contexts/theme';
import { useGoBack } from '../../../hooks/useGoBack';
import { useLargeText } from '../../../hooks/useLargeText';
import type { Block } from '../../../rules/library/blocks';
import {
  chapterLength,
  citation,
  timeLeft,
  type Book,
  type Chapter,
} from '../../../rules/library/book';
import { blockAt } from '../../../rules/library/place';
import { space } from '../../../theme/tokens';
import { ChapterList } from '../ChapterList';
import { Appearance } from './Appearance';
import { useTurnTo } from './useTurnTo';

interface Props {
  book: Book;
  chapter: Chapter;
  blocks: readonly Block[];
  offset: number;
}

export function ReaderBar({ book, chapter, blocks, offset }: Props) {
  const styles = useStyles();
  const roomy = !useLargeText();
  const turnTo = useTurnTo(book);
  const [sheet, setSheet] = useState<'chapters' | 'appearance'>();
  const close = () => setSheet(undefined);
  const length = chapterLength(chapter);
  const here = blockAt(blocks, offset) ?? blocks[0];

  return (
    <>
      <Row style={styles.bar}>
        <Button label="Back" icon="chevron-back" iconOnly onPress={useGoBack()} />
        <Column fill style={styles.place}>
          {roomy && (
            <>
              <Text testID="place" variant="label" numberOfLines={1}>
                {here ? citation(book, here.reference) : book.title}
              </Text>
              <Text variant="small" color="muted" numberOfLines={1}>
                {timeLeft(length - offset)}
              </Text>
            </>
          )}
        </Column>
        <Button
          label="Chapters"
          icon="list-outline"
          iconOnly
          onPress={() => setSheet('chapters')}
        />
        <Button
          label="Text size and theme"
          icon="text-outline"
          iconOnly
          onPress={() => setSheet('appearance')}
        />
      </Row>
      <View style={styles.track}>
        <View style={[styles.read, { width: `${(100 * offset) / length}%` }]} />
      </View>

      <Sheet visible={sheet === 'chapters'} title={book.title} onClose={close}>
        <ChapterList
          book={book}
          current={chapter}
          onOpen={(chosen) => {
            close();
            if (chosen !== chapter) turnTo(chosen);
          }}
        />
      </Sheet>
      <Sheet visible={sheet === 'appearance'} title="Text size and theme" onClose={close}>
        <Appearance />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: space.card, paddingVertical: space.md },
  place: { paddingLeft: space.xs },
  track: { height: 2, backgroundColor: colors.hairline },
  read: { height: 2, backgroundColor: colors.amber },
}));
