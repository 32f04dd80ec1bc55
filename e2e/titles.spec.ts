import { expect, test } from './support/app';

const LINES = ['Walk the whole way to the lighthouse', 'and home before dark'];

for (const [path, label, kind] of [
  ['/journal/new', 'Title', 'entries'],
  ['/habits/new', 'Name', 'habits'],
  ['/goals/new', 'Title', 'goals'],
  ['/tasks/new', 'Title', 'tasks'],
]) {
  test(`${path}: a long pasted title shows whole, and Enter keeps it as one line`, async ({
    app,
    page,
  }) => {
    const field = page.getByLabel(label);
    await app.open(path);
    await field.fill(LINES.join('\n'));
    const hidden = (input) => [
      input.scrollWidth - input.clientWidth,
      input.scrollHeight - input.clientHeight,
    ];
    expect(await field.evaluate(hidden)).toEqual([0, 0]);
    await field.press('Enter');
    await expect
      .poll(async () => (await app.stored())[kind])
      .toMatchObject([{ [label.toLowerCase()]: LINES.join(' ') }]);
  });
}
