import {posix} from 'node:path';
import {phone} from '../phone';

type Part = string | {uri: string};

const join = (parts: Part[]): string =>
  posix.join(
    ...parts.map(part => (typeof part === 'string' ? part : part.uri)),
  );

export const Paths = {cache: '/cache'};

export class Directory {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  private get contents(): string[] {
    return [...phone.files.keys()].filter(uri =>
      uri.startsWith(`${this.uri}/`),
    );
  }

  get exists(): boolean {
    return this.contents.length > 0;
  }

  delete(): void {
    for (const uri of this.contents) phone.files.delete(uri);
  }
}

export class File {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  create(): void {
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array): void {
    phone.files.set(this.uri, bytes);
  }
}
