import { codeIn, emailFormSchema } from './signIn';

test.each(['012345', ' 012 345 ', '012-345', '０１２３４５', 'Code: 012345. It lasts 10 minutes.'])(
  'finds the code in "%s"',
  (typed) => expect(codeIn(typed)).toBe('012345'),
);

test('an address is tidied as the server tidies it', () => {
  expect(emailFormSchema.parse({ email: ' Reader@Example.org ' }).email).toBe('reader@example.org');
});
