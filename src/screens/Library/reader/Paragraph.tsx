import { createContext, use, useRef, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { themedStyles } from '../../../contexts/theme';
import type { Block } from '../../../rules/library/blocks';
import { highlightsIn, locateExcerpt } from '../../../rules/library/excerpts';
import { radius, space, TOUCH } from '../../../theme/tokens';
import { MarkedText, type Marks } from '../MarkedText';
import { usePage } from './page';

const MarksContext = createContext<Marks>({});

/** A run of text in a paragraph, with its share of the paragraph's marks. */
export const Words = (run: { start: number; text: string }) => (
  <MarkedText {...run} {...use(MarksContext)} />
);

/** A tap does what a long press does, since keyboards and screen readers have only that. */
export function Paragraph({ block, children }: { block: Block; children: ReactNode }) {
  const styles = useStyles();
  const { textStyle, highlights, sought, track, onPick } = usePage();
  const saved = highlightsIn(block, highlights).flatMap(({ text }) =>
    locateExcerpt(block.text, text),
  );
  const found = sought?.block === block ? sought.ranges : undefined;
  const heldDown = useRef(false);

  // Not a Touchable: text that shrinks under the thumb at the start of a scroll is hard to read.
  return (
    <Pressable
      ref={(view) => track(block, view)}
      testID="paragraph"
      role="button"
      accessibilityHint="Highlight, copy or share its sentences"
      onPress={() => onPick(block)}
      onLongPress={() => {
        heldDown.current = true;
        onPick(block);
      }}
      onTouchEnd={(event) => {
        // A browser would click whatever part of the sheet is now under the finger.
        if (heldDown.current && event.cancelable) event.preventDefault();
        heldDown.current = false;
      }}
      unstable_pressDelay={120}
      style={({ pressed }) => [
        styles.paragraph,
        block.inset && styles.inset,
        pressed && styles.pressed,
      ]}
    >
      {saved.length > 0 && <View role="img" aria-label="Has a highlight." style={styles.margin} />}
      <MarksContext value={{ saved, found }}>
        <Text style={textStyle}>
          {block.marker && `${block.marker} `}
          {children}
        </Text>
      </MarksContext>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  paragraph: {
    justifyContent: 'center',
    minHeight: TOUCH,
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.small,
    userSelect: 'none',
  },
  inset: { paddingLeft: space.section },
  pressed: { backgroundColor: colors.sunken },
  margin: {
    position: 'absolute',
    top: space.md,
    bottom: space.md,
    left: 0,
    width: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.amber,
  },
}));
