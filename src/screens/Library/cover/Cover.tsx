import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Book } from '../../../rules/library/book';
import { FLOATING_SHADOW } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';
import { ART_SIZE, coverArt, IVORY } from './coverArt';

// Any narrower, and the lettering could not be read: the mosaic then stands alone.
const LETTERED_WIDTH = 120;

/** A picture only: what holds it gives the title to screen readers. */
export const Cover = memo(function Cover({ book, width }: { book: Book; width: number }) {
  const { ground, paths } = coverArt(book.id);
  const unit = width / 100;
  const lettered = width >= LETTERED_WIDTH;
  const side = (lettered ? 80 : 86) * unit;

  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { width, padding: 7 * unit, backgroundColor: ground },
        lettered && [styles.bound, { height: 140 * unit, paddingLeft: 13 * unit }],
      ]}
    >
      {lettered && (
        <>
          <View style={[styles.spine, { width: 6 * unit }]} />
          <View style={{ gap: 2 * unit, paddingTop: 2 * unit }}>
            <Text
              allowFontScaling={false}
              numberOfLines={2}
              style={[styles.title, { fontSize: 9.6 * unit, lineHeight: 12.4 * unit }]}
            >
              {book.title}
            </Text>
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.author, { fontSize: 7.4 * unit, lineHeight: 10 * unit }]}
            >
              {book.author}
            </Text>
          </View>
        </>
      )}
      <Svg width={side} height={side} viewBox={`0 0 ${ART_SIZE} ${ART_SIZE}`}>
        {paths.map((path, order) => (
          <Path key={order} {...path} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { justifyContent: 'space-between', borderRadius: 14 },
  bound: { borderTopLeftRadius: 4, borderBottomLeftRadius: 4, boxShadow: FLOATING_SHADOW },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    borderRightWidth: 1,
    borderRightColor: 'rgba(255, 255, 255, 0.12)',
    backgroundColor: 'rgba(0, 0, 0, 0.2)',
  },
  title: { fontFamily: fonts.serifBold, color: IVORY },
  author: { fontFamily: fonts.sans, color: IVORY, opacity: 0.85 },
});
