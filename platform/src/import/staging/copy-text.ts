import type {Column} from 'drizzle-orm';

export const TAB = 9;
export const NEWLINE = 10;
const BACKSLASH = 92;
const ESCAPES: Record<string, string> = {
  '\\': '\\\\',
  '\n': '\\n',
  '\r': '\\r',
  '\t': '\\t',
};

function escaped(text: string): string {
  return text.replace(/[\\\n\r\t]/g, found => ESCAPES[found] ?? found);
}

/**
 * Builds rows in COPY's text format. It writes bytes, since a string for each
 * cell and line would cost as much as reading the file.
 */
export class CopyText {
  length = 0;
  private bytes = Buffer.allocUnsafe(4096);

  private reserve(count: number): Buffer {
    const needed = this.length + count;
    if (needed > this.bytes.length) {
      this.bytes = Buffer.concat([this.bytes], 2 * needed);
    }
    return this.bytes;
  }

  private verbatim(text: string): void {
    const bytes = this.reserve(Buffer.byteLength(text) + 1);
    this.length += bytes.write(text, this.length);
    bytes[this.length++] = TAB;
  }

  text(text: string): void {
    const bytes = this.reserve(text.length + 1);
    let end = this.length;
    for (let index = 0; index < text.length; index += 1) {
      const code = text.charCodeAt(index);
      const plain = code > 31 && code < 127 && code !== BACKSLASH;
      if (!plain) return this.verbatim(escaped(text));
      bytes[end++] = code;
    }
    bytes[end] = TAB;
    this.length = end + 1;
  }

  private null(): void {
    const bytes = this.reserve(3);
    bytes[this.length++] = BACKSLASH;
    bytes[this.length++] = 'N'.charCodeAt(0);
    bytes[this.length++] = TAB;
  }

  cell(value: unknown, column: Column): void {
    if (typeof value === 'string') this.text(value);
    else if (typeof value === 'number') this.text(`${value}`);
    else if (typeof value === 'boolean') this.text(value ? 't' : 'f');
    else if (value === null || value === undefined) this.null();
    else if (value instanceof Uint8Array) {
      this.verbatim(`\\\\x${Buffer.from(value).toString('hex')}`);
    } else this.cell(column.mapToDriverValue(value), column);
  }

  endRow(): void {
    this.bytes[this.length - 1] = NEWLINE;
  }

  /** Gives the rows so far, and starts again. */
  take(): Buffer {
    const rows = Buffer.from(this.bytes.subarray(0, this.length));
    this.length = 0;
    return rows;
  }
}
