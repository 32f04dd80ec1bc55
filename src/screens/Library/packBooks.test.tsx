import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { openTestCore } from '../../../test/testCore';
import { StoresContext } from '../../contexts/stores';
import { createQuotes } from '../../stores/quotes';
import { createSubscription } from '../../stores/subscription';
import * as screens from '.';

jest.mock('../../services/chapters/files', () => ({ readChapterFile: async () => 'Bundled.' }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
View.prototype.getBoundingClientRect = () => ({ top: 0, height: 0 });
configure({ asyncUtilTimeout: 30_000 });

const book = {
  id: 'on-anger',
  premium: false,
  title: 'On Anger',
  author: 'Seneca',
  introduction: 'Three books on keeping your temper.',
  credit: 'From a pack.',
  chapters: [
    { id: 'a', title: 'No headings', treatsSuicide: false, body: 'Only a paragraph.' },
    {
      id: 'b',
      title: 'The cure',
      treatsSuicide: true,
      body: '## 2.29\n\nAn opening.\n\n![A picture](/picture.png)\n\nWait a *little*\nwhile. Then [decide](/away). <img src="/x.png">',
    },
  ],
};

const Stack = createNativeStackNavigator();

async function open(name, params, fields) {
  const content = createStore(() => ({ quotes: [], books: [{ ...book, ...fields }] }));
  const stores = await openTestCore((core) => {
    const subscription = createSubscription(core);
    return { content, subscription, quotes: createQuotes(core, content, subscription) };
  });
  render(
    <StoresContext value={stores}>
      <NavigationContainer initialState={{ routes: [{ name, params }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([each, component]) => (
            <Stack.Screen key={each} name={each} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </StoresContext>,
  );
  await act(stores.database.settled);
  return stores;
}

async function press(words) {
  const target = await screen.findByText(words);
  await act(async () => fireEvent.press(target));
}

const marked = (kind) => screen.getAllByTestId(kind).map(({ props }) => props.children);

test("a pack's book is shelved, credited, read and highlighted across its emphasis", async () => {
  const stores = await open('Library');
  fireEvent.press(await screen.findByLabelText(/^On Anger, Seneca/));
  await screen.findByText('From a pack.');
  expect(screen.queryByText(/Perseus/)).toBeNull();

  await press('The cure');
  fireEvent(await screen.findByText(/^Wait a little while. Then decide. <img/), 'longPress');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  await press('Wait a little while.');
  await press('Save highlight');
  await screen.findByText('Highlight more');
  fireEvent.press(screen.getByLabelText('Close'));

  expect(marked('highlight')).toEqual(['Wait a ', 'little', ' ', 'while.']);
  expect(screen.getByText('Get help now')).toBeOnTheScreen();
  expect((await stores.stored()).savedQuotes).toMatchObject([
    { text: 'Wait a little while.', source: 'On Anger 2.29' },
  ]);
});

test("a pack's book is searched, also where it has no headings", async () => {
  await open('LibrarySearch');
  fireEvent.changeText(await screen.findByLabelText('Search the books'), 'paragraph');
  await press('On Anger, No headings');
  await screen.findByText('Next chapter');
  expect(marked('found')).toEqual(['paragraph']);
});

test("a locked pack book's passage shows one paragraph, with the note", async () => {
  await open('Passage', { bookId: book.id, reference: '2.29' }, { premium: true });
  await screen.findByText('An opening.');
  expect(screen.queryByText(/Wait/)).toBeNull();
  expect(screen.getByText('Get help now')).toBeOnTheScreen();
});
