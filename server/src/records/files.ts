import {getFile} from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import type {FileContent} from '@guiche/core/contract/route';
import mime from 'mime';
import type {HeldLink} from '../links/held';

const ANY_BYTES = 'application/octet-stream';
const MEDIA_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,100}/;

/** A phone picks the app that opens a file by its extension. */
function withExtension(name: string, contentType: string): string {
  const known = mime.getType(name) !== null || contentType === ANY_BYTES;
  const extension = known ? null : mime.getExtension(contentType);
  return extension ? `${name}.${extension}` : name;
}

/** Files are never stored here: each download asks the platform. */
export async function fetchFile(
  {city, personId}: HeldLink,
  fileId: string,
  name: string,
): Promise<FileContent> {
  const file = await city.call(getFile, {params: {personId, id: fileId}});
  const contentType = MEDIA_TYPE.exec(file.contentType)?.[0] ?? ANY_BYTES;
  const safeName = name.replace(/[/\\\p{Cc}\p{Cs}]/gu, '_');
  return {
    name: withExtension(safeName, contentType),
    contentType,
    bytes: file.bytes,
  };
}

export async function fetchPdf(
  link: HeldLink,
  fileId: string,
  title: string,
): Promise<FileContent> {
  const file = await fetchFile(link, fileId, `${title}.pdf`);
  if (!Buffer.from(file.bytes.subarray(0, 1024)).includes('%PDF-')) {
    throw new Refusal('platform_invalid', {detail: 'the file is not a PDF'});
  }
  return {...file, contentType: 'application/pdf'};
}
