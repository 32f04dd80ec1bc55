interface MarkdownNode {
  type: string;
  content: string;
  attributes: { start?: unknown };
  children: MarkdownNode[];
}

/** Text and emphasis are all that is kept, so a chapter can't load or link to anything. */
export interface Inline {
  type: 'text' | 'em' | 'strong';
  /** Characters into its block's text. */
  start: number;
  text: string;
  children: Inline[];
}

export interface Block {
  type: 'heading' | 'paragraph';
  index: number;
  /** Characters into the chapter's Markdown. */
  offset: number;
  /** The passage that it belongs to. */
  reference: string;
  /** As the reader sees it, without markup. */
  text: string;
  children: Inline[];
  /** In a block quote or a list. */
  inset: boolean;
  /** A list item's bullet or number. */
  marker?: string;
}

const TITLE_SEPARATOR = ' · ';
const BREAKS: Record<string, string> = { softbreak: ' ', hardbreak: '\n' };

const textOf = (inlines: readonly Inline[]) => inlines.map(({ text }) => text).join('');

function inlinesOf(nodes: readonly MarkdownNode[], from: number): Inline[] {
  let start = from;
  return nodes.flatMap((node) => {
    const inlines = convert(node, start).filter(({ text }) => text !== '');
    start += textOf(inlines).length;
    return inlines;
  });
}

function convert({ type, content, children: nested }: MarkdownNode, start: number): Inline[] {
  if (type === 'image') return [];
  const children = inlinesOf(nested, start);
  if (type === 'em' || type === 'strong')
    return [{ type, start, text: textOf(children), children }];
  if (nested.length > 0) return children;
  return [{ type: 'text', start, text: BREAKS[type] ?? content, children }];
}

/** A heading such as "47 · On slaves", "4.3" or "Preface", taken apart. */
export function headingParts(text: string): { label?: string; title?: string } {
  const at = text.indexOf(TITLE_SEPARATOR);
  if (at > 0) return { label: text.slice(0, at), title: text.slice(at + TITLE_SEPARATOR.length) };
  return /^[\d.]+$/.test(text) ? { label: text } : { title: text };
}

/** A chapter's headings and paragraphs. Those before any `##` heading are cited as `opening`. */
export function blocksOf(body: string, tree: readonly MarkdownNode[], opening: string): Block[] {
  const blocks: Block[] = [];
  let reference = opening;
  let marker: string | undefined;
  let searched = 0;

  function add(node: MarkdownNode, inset: boolean) {
    const [firstLine = ''] = node.children[0]?.content.split('\n', 1) ?? [];
    const offset = Math.max(searched, body.indexOf(firstLine, searched));
    searched = offset + firstLine.length;

    const children = inlinesOf(node.children, 0);
    const text = textOf(children);
    if (!text.trim()) return;
    if (node.type === 'heading2') reference = headingParts(text).label ?? text;
    const type = node.type === 'paragraph' ? 'paragraph' : 'heading';
    blocks.push({ type, index: blocks.length, offset, reference, text, children, inset, marker });
    marker = undefined;
  }

  function visit(node: MarkdownNode, inset: boolean) {
    if (node.type === 'paragraph' || node.type.startsWith('heading')) return add(node, inset);
    node.children.forEach((child, order) => {
      if (node.type === 'bullet_list') marker = '•';
      if (node.type === 'ordered_list') marker = `${Number(node.attributes.start ?? 1) + order}.`;
      visit(child, true);
    });
    marker = undefined;
  }

  tree.forEach((node) => visit(node, false));
  return blocks;
}
