import { MarkdownIt, stringToTokens, tokensToAST } from 'react-native-markdown-display';
import { blocksOf } from '../../rules/library/blocks';

/** Knows only these parts of Markdown. Anything else, HTML included, stays plain text. */
export const markdownIt = MarkdownIt('zero').enable([
  'heading',
  'blockquote',
  'list',
  'hr',
  'emphasis',
  'newline',
  'escape',
  'entity',
  'link',
  'image',
  'reference',
]);

export const parseChapter = (body: string, title: string) =>
  blocksOf(body, tokensToAST(stringToTokens(body, markdownIt)), title);
