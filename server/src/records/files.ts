import {getFile} from '@guiche/core/connector/routes';
import {Refusal} from '@guiche/core/contract/problem';
import type {FileContent} from '@guiche/core/contract/route';
import type {HeldLink} from '../links/held';

const MEDIA_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,100}/;

/** Files are never stored here: each download asks the platform. */
export async function fetchFile(
  {city, personId}: HeldLink,
  fileId: string,
  name: string,
): Promise<FileContent> {
  const file = await city.call(getFile, {params: {personId, id: fileId}});
  const contentType =
    MEDIA_TYPE.exec(file.contentType)?.[0] ?? 'application/octet-stream';
  const safeName = name.replace(/[/\\\p{Cc}\p{Cs}]/gu, '_');
  return {name: safeName, contentType, bytes: file.bytes};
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
