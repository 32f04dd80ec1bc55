import { createApi } from './api';

const api = createApi('https://hodie.example/');
const body = {
  id: 'the-id',
  messages: [{ role: 'user', text: 'Hello' }],
  timeZone: 'Mars/Olympus',
};
const chat = () => api.chat('the-token', body, new AbortController().signal);

const answer = (status, content) => ({
  status,
  headers: new Map(),
  text: async () => (typeof content === 'string' ? content : JSON.stringify(content)),
});

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn();
});
afterEach(() => jest.useRealTimers());

test('a zone that the server does not know is sent again as UTC', async () => {
  fetch
    .mockResolvedValueOnce(answer(400, { error: { code: 'unknown_time_zone', message: '' } }))
    .mockResolvedValueOnce(answer(200, { reply: 'Go on.', remaining: null }));
  expect(await chat()).toEqual({ reply: 'Go on.', remaining: null });
  const [url, request] = fetch.mock.lastCall;
  expect(url).toBe('https://hodie.example/chat');
  expect(JSON.parse(request.body)).toEqual({ ...body, timeZone: 'UTC' });
});

test('a reply gets 30 s and no less', async () => {
  fetch.mockImplementation(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const failed = jest.fn();
  chat().catch(failed);
  await jest.advanceTimersByTimeAsync(29_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.lastCall[0].code).toBe('late');
});

test("a wifi login page is not taken for the server's confirmation", async () => {
  fetch.mockResolvedValue(answer(200, '<html>Welcome to the hotel</html>'));
  await expect(api.deleteAccount('the-token')).rejects.toMatchObject({ code: 'unreachable' });
  await expect(chat()).rejects.toMatchObject({ code: 'unreachable' });
});
