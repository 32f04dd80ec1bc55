import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenTitle } from '../../components/ui/Screen';
import { TextField } from '../../components/ui/TextField';
import { loadSearchIndex } from '../../services/chapters';
import { space } from '../../theme/tokens';
import { NotLoaded, useLoaded } from './loading';
import { SearchResults } from './SearchResults';
import { SearchThemes } from './SearchThemes';
import { useUnlockedBooks } from './useBooks';

export function SearchScreen() {
  const books = useUnlockedBooks();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const [index, attempt] = useLoaded(useCallback(() => loadSearchIndex(books), [books]));

  const answer = index ? (
    <SearchResults index={index} query={query} />
  ) : (
    <NotLoaded {...attempt} level={2} />
  );

  return (
    <Screen fixed>
      <View style={styles.head}>
        <ScreenTitle title="Search" />
        <TextField
          label="Search the books"
          hideLabel
          placeholder="A word or a phrase"
          value={typed}
          onChange={setTyped}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
        />
      </View>
      {query ? answer : <SearchThemes onChoose={setTyped} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
