import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { formatCount } from '../../rules/format';
import { ContinueCard } from './ContinueCard';
import { Shelf } from './Shelf';
import { useBooks } from './useBooks';

export function LibraryScreen() {
  const navigation = useNavigation();
  const books = useBooks();
  return (
    <Screen
      title="Library"
      subtitle="The Stoics, in plain modern English."
      actions={
        <Button
          label="Search the library"
          icon="search-outline"
          iconOnly
          onPress={() => navigation.navigate('LibrarySearch')}
        />
      }
    >
      <ContinueCard />
      <Section title={formatCount(books.length, 'book')}>
        <Shelf books={books} />
      </Section>
    </Screen>
  );
}
