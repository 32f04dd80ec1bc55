import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Markdown, { AstRenderer, type RenderFunction } from 'react-native-markdown-display';
import type { Block, Inline } from '../../../rules/library/blocks';
import { markdownIt } from '../../../services/chapters/markdown';
import { fonts } from '../../../theme/typography';
import { Heading } from './Heading';
import { Paragraph, Words } from './Paragraph';

const styles = StyleSheet.create({
  em: { fontFamily: fonts.serifItalic },
  strong: { fontFamily: fonts.serifBold },
});

// The library hands back the nodes that it was given, though its types know only its own.
const rule =
  <Node,>(draw: (node: Node, children: ReactNode) => ReactNode): RenderFunction =>
  (node, children) =>
    draw(node as Node, children);

const emphasis = (kind: keyof typeof styles) =>
  rule<Inline>(({ start }, children) => (
    <Text key={start} style={styles[kind]}>
      {children}
    </Text>
  ));

const renderer = new AstRenderer(
  {
    body: (_node, children) => children,
    heading: rule<Block>((block) => <Heading key={block.index} block={block} />),
    paragraph: rule<Block>((block, children) => (
      <Paragraph key={block.index} block={block}>
        {children}
      </Paragraph>
    )),
    em: emphasis('em'),
    strong: emphasis('strong'),
    text: rule<Inline>(({ start, text }) => <Words key={start} start={start} text={text} />),
  },
  {},
);

interface Props {
  blocks: readonly Block[];
  from?: number;
  to?: number;
}

export const ChapterBody = memo(function ChapterBody({ blocks, from, to }: Props) {
  return (
    <Markdown renderer={renderer} markdownit={markdownIt}>
      {blocks.slice(from, to) as unknown as ReactNode}
    </Markdown>
  );
});
