import { Badge } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { useLargeText } from '../../hooks/useLargeText';
import {
  chapterLength,
  citation,
  readingTime,
  type Book,
  type Chapter,
} from '../../rules/library/book';

interface Props {
  book: Book;
  current?: Chapter;
  locked?: boolean;
  onOpen(chapter: Chapter): void;
}

function extent(book: Book, chapter: Chapter, index: number) {
  const [first, ...rest] = 'references' in chapter ? chapter.references : [];
  if (!first) return `Chapter ${index + 1}`;
  return rest.length === 0 ? citation(book, first) : `Passages ${first} to ${rest.at(-1)}`;
}

export function ChapterList({ book, current, locked, onOpen }: Props) {
  const here = useLargeText() ? (
    <Icon name="bookmark" color="amberText" />
  ) : (
    <Badge label="Reading" tone="amber" />
  );
  const lock = <Icon name="lock-closed-outline" size={18} color="outline" />;

  return (
    <RowGroup>
      {book.chapters.map((chapter, index) => {
        const detail = `${extent(book, chapter, index)} · ${readingTime(chapterLength(chapter))}`;
        const state = locked ? 'locked' : chapter === current && 'reading';
        return (
          <ListRow
            key={chapter.id}
            aria-label={[chapter.title, detail, state].filter(Boolean).join(', ')}
            title={chapter.title}
            detail={detail}
            trailing={state ? { locked: lock, reading: here }[state] : undefined}
            onPress={() => onOpen(chapter)}
          />
        );
      })}
    </RowGroup>
  );
}
