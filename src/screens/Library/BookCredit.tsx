import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { isBundled, type Book } from '../../rules/library/book';

const TRANSLATION_NOTE =
  'An AI model translated this book for Hodie, and no scholar has reviewed it. Check a published edition before you cite it.';
const SOURCE_CREDIT =
  'The source text comes from the Perseus Digital Library at Tufts University, under the licence CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0).';

/** A pack's book has only the credit that it came with. */
export function BookCredit({ book }: { book: Book }) {
  const lines = isBundled(book) ? [TRANSLATION_NOTE, book.credit, SOURCE_CREDIT] : [book.credit];
  return (
    <Section title="About this text">
      <Card>
        <Column gap="md">
          {lines.map((line, order) => (
            <Text key={line} variant="small" color={order === 0 ? 'text' : 'muted'}>
              {line}
            </Text>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
