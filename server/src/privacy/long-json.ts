import {visitInTurns} from '../turns';

const CHUNK_LENGTH = 64 * 1024;

type Member = [label: string, value: unknown];

/** None for a value with a form of its own, such as a date. */
function membersOf(value: unknown): Member[] {
  if (Array.isArray(value)) return value.map(item => ['', item]);
  if (typeof value !== 'object' || !value || 'toJSON' in value) return [];
  return Object.entries(value)
    .filter(([, member]) => member !== undefined)
    .map(([key, member]) => [`${JSON.stringify(key)}: `, member]);
}

function* piecesOf(
  value: unknown,
  depth: number,
  lineStart: string,
): Generator<string> {
  const members = depth > 0 ? membersOf(value) : [];
  if (members.length === 0) {
    yield JSON.stringify(value ?? null, null, 1).replaceAll('\n', lineStart);
    return;
  }
  const isList = Array.isArray(value);
  let before = isList ? '[' : '{';
  for (const [label, member] of members) {
    yield `${before}${lineStart} ${label}`;
    yield* piecesOf(member, depth - 1, `${lineStart} `);
    before = ',';
  }
  yield lineStart + (isList ? ']' : '}');
}

/**
 * The bytes of `JSON.stringify(value, null, 1)`, written between other
 * requests. Whatever lies `depth` levels down is written in one go.
 */
export async function longJson(value: unknown, depth: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let text = '';
  await visitInTurns(piecesOf(value, depth, '\n'), piece => {
    text += piece;
    if (text.length < CHUNK_LENGTH) return;
    chunks.push(Buffer.from(text));
    text = '';
  });
  return Buffer.concat([...chunks, Buffer.from(text)]);
}
