import { StackActions, useNavigation } from '@react-navigation/native';
import type { Book, Chapter } from '../../../rules/library/book';

/** Opens another chapter in this one's place, so that Back still leaves the book in one step. */
export function useTurnTo(book: Book) {
  const navigation = useNavigation();
  return (chapter: Chapter) => {
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.replace('Reader', { bookId: book.id, chapterId: chapter.id }));
  };
}
