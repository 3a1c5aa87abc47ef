import {Marked, type MarkedToken, type Token} from 'marked';
import {safeLink} from './links';

export interface Span {
  text: string;
  strong?: boolean;
  /** Always https, http, mailto or tel. */
  link?: string;
}

export type Block =
  | {kind: 'paragraph'; spans: Span[]}
  /** `start` is the first item's number, or null for bullets. */
  | {kind: 'list'; start: number | null; items: Block[][]};

const unread = (): undefined => undefined;

// Whatever a disabled rule would have taken, HTML included, stays plain text.
const markdown = new Marked({
  tokenizer: {
    html: unread,
    tag: unread,
    code: unread,
    fences: unread,
    blockquote: unread,
    table: unread,
    def: unread,
    del: unread,
  },
});

// The parser's work grows with the square of these, and its stack with depth.
const MAX_MARKS = 600;
const DEEP_LIST = /(?:(?:[-+*]|\d{1,9}[.)])[ \t]+){8}/;

function isTooTangled(text: string): boolean {
  return (
    (text.match(/[*_[`<]/g)?.length ?? 0) > MAX_MARKS || DEEP_LIST.test(text)
  );
}

function spansOf(tokens: Token[], style: Omit<Span, 'text'> = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span[] => {
    if (token.type === 'br') return [{text: '\n'}];
    if (token.type === 'strong' || token.type === 'heading') {
      return spansOf(token.tokens, {...style, strong: true});
    }
    if (token.type === 'link') {
      const link = safeLink(token.href);
      const text = spansOf(token.tokens)
        .map(span => span.text)
        .join('');
      return [
        {...style, text: text.trim() ? text : token.href, ...(link && {link})},
      ];
    }
    if ('tokens' in token && token.tokens) return spansOf(token.tokens, style);
    return 'text' in token ? [{...style, text: token.text}] : [];
  });
}

function blocksOf(tokens: Token[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block[] => {
    if (token.type === 'list') {
      const start = token.ordered ? Number(token.start) : null;
      const items = token.items.map(item => blocksOf(item.tokens));
      return [{kind: 'list', start, items}];
    }
    const spans = spansOf([token]);
    return spans.length > 0 ? [{kind: 'paragraph', spans}] : [];
  });
}

/** A city's Markdown as a small tree that the app and the pages both draw. */
export function parseRichText(text: string): Block[] {
  if (isTooTangled(text)) return [{kind: 'paragraph', spans: [{text}]}];
  return blocksOf(markdown.lexer(text));
}

export function spansIn(blocks: Block[]): Span[] {
  return blocks.flatMap(block =>
    block.kind === 'list'
      ? block.items.flatMap(spansIn)
      : [...block.spans, {text: ' '}],
  );
}

export function plainText(text: string): string {
  const words = spansIn(parseRichText(text)).map(span => span.text);
  return words.join('').replace(/\s+/g, ' ').trim();
}

const SUMMARY_LENGTH = 140;
/** Links make the source of a summary much longer than what it shows. */
const SUMMARY_SOURCE_LENGTH = 1000;

/** The start of a description, for a list of services. */
export function summaryOf(description: string): string {
  const plain = plainText(description.slice(0, SUMMARY_SOURCE_LENGTH));
  if (plain.length <= SUMMARY_LENGTH) return plain;
  return `${plain.slice(0, SUMMARY_LENGTH).replace(/[\s,;:.]+\S*$/, '')}…`;
}
