import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { headingParts, type Block } from '../../../rules/library/blocks';
import { space } from '../../../theme/tokens';
import { fonts } from '../../../theme/typography';
import { usePage } from './page';

export function Heading({ block }: { block: Block }) {
  const page = usePage();
  const { label, title } = headingParts(block.text);
  // A chapter of one passage has that passage's title already.
  const titled = !!title && title !== page.title;
  return (
    <View ref={(view) => page.track(block, view)} style={styles.heading}>
      {!!label && (
        <Text variant="label" color="amberText" level={titled ? undefined : 2}>
          {label}
        </Text>
      )}
      {titled && (
        <Text level={2} style={[page.textStyle, styles.title]}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.card },
  title: { fontFamily: fonts.serifBold },
});
