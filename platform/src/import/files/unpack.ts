import {crc32} from 'node:zlib';
import yauzl from 'yauzl';
import {Unreadable} from '../problems';

export const MAX_UNPACKED_MB = 100;
const MAX_PARTS = 2000;

/** A workbook's XML parts. yauzl stops a part that outgrows its stated size. */
export async function unpackXml(
  archive: Buffer,
): Promise<Record<string, Buffer>> {
  const zip = await yauzl.fromBufferPromise(archive);
  if (zip.entryCount > MAX_PARTS) throw new Error('too many parts');
  const parts: Record<string, Buffer> = {};
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    if (!/\.xml(\.rels)?$/.test(entry.fileName)) continue;
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MB * 2 ** 20) {
      throw new Unreadable(
        `unpacks to more than ${MAX_UNPACKED_MB} MB. Save it as CSV, which has no limit.`,
      );
    }
    const stream = await zip.openReadStreamPromise(entry);
    const bytes = Buffer.concat(await stream.toArray());
    if (crc32(bytes) !== entry.crc32) throw new Error('wrong checksum');
    parts[entry.fileName] = bytes;
  }
  return parts;
}
