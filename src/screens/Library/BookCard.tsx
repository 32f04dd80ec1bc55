import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useLargeText } from '../../hooks/useLargeText';
import type { Book } from '../../rules/library/book';
import { space } from '../../theme/tokens';
import { Cover } from './cover/Cover';

interface Props {
  book: Book;
  caption: string;
  title: string;
  detail: string;
  onPress(): void;
}

export function BookCard({ book, caption, title, detail, onPress }: Props) {
  const roomy = !useLargeText();
  return (
    <Card onPress={onPress} style={styles.card}>
      {roomy && <Cover book={book} width={68} />}
      <Column fill gap="xs">
        <Text variant="caption" color="amberText">
          {caption}
        </Text>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Column>
      {roomy && <Icon name="chevron-forward" size={18} color="outline" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
});
