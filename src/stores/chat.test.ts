import { openTestAccount, settle } from '../../test/testAccount';
import { oldestFirst } from '../rules/conversation';
import { ApiError } from '../services/apiError';
import { createChat } from './chat';

async function open() {
  const app = await openTestAccount((core, account) => ({
    chat: createChat(core, account, { isPaid: () => false }),
  }));
  await app.signIn();
  return {
    ...app,
    say: (text) => app.chat.send(text, { crisis: false }),
    thread: () => oldestFirst(app.records.chat.getState().all()),
  };
}

const texts = (messages) => messages.map(({ text }) => text);

beforeEach(() => jest.useFakeTimers({ now: new Date('2025-06-15T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('a failed message is not sent along, and moves to the end when retried', async () => {
  const app = await open();
  app.api.chat.mockRejectedValueOnce(new ApiError('model_failed'));
  await app.say('One');
  await app.say('Two');
  await app.chat.retry(app.thread()[0]);
  const bodies = app.api.chat.mock.calls.map(([, body]) => body);
  expect(bodies.map(({ messages }) => texts(messages))).toEqual([
    ['One'],
    ['Two'],
    ['Two', 'Go on.', 'One'],
  ]);
  expect(bodies[2].id).toBe(bodies[0].id);
  expect(texts(app.thread())).toEqual(['Two', 'Go on.', 'One', 'Go on.']);
});

test('the order holds when the clock is set back', async () => {
  const app = await open();
  await app.say('One');
  jest.setSystemTime(new Date('2025-04-01T09:00:00Z'));
  await app.say('Two');
  expect(texts(app.thread())).toEqual(['One', 'Go on.', 'Two', 'Go on.']);
});

test('Clear leaves no message or crisis mark, even if the reply still arrives', async () => {
  const app = await open();
  let answer;
  app.api.chat.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const sending = app.chat.send('One', { crisis: true });
  await settle();
  await app.chat.clear();
  answer({ reply: 'Too late.', remaining: 9 });
  await sending;
  expect([...app.values.keys()].filter((key) => /\/(chat|crisisMarks)\//.test(key))).toEqual([]);
});

test('saving a reply again keeps what the user added to its entry', async () => {
  const app = await open();
  await app.say('One');
  const reply = app.thread()[1];
  await app.chat.saveToJournal(reply);
  await app.records.entries.update(reply.id, { body: 'Go on. I will.' });
  await app.chat.saveToJournal(reply);
  expect((await app.stored()).entries).toMatchObject([{ type: 'free', body: 'Go on. I will.' }]);
});

test('a message that the rule missed gets the crisis card when the model sees a risk', async () => {
  const app = await open();
  await app.say('One');
  app.api.chat.mockResolvedValueOnce({ reply: 'Please call someone.', remaining: 8, atRisk: true });
  await app.say('Two');
  expect(texts(app.thread().filter(({ id }) => app.chat.crisisMarks.getState().get(id)))).toEqual([
    'Two',
  ]);
});

test('on full storage the typed text stays stored until its message has landed', async () => {
  const app = await open();
  const holders = () =>
    [...app.values].filter(([, text]) => text.includes('One')).map(([key]) => key.split('/')[1]);
  app.chat.draft.set('One');
  app.leaveApp();
  await settle();

  app.services.storage.state.setState({ full: true });
  void app.say('One');
  app.leaveApp();
  await jest.advanceTimersByTimeAsync(10_000);
  expect([app.chat.draft.getState(), holders()]).toEqual(['', ['chatDraft']]);

  app.services.storage.state.setState({ full: false });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(holders()).toEqual(['chat']);
});
