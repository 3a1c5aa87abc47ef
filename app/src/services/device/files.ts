import type {FileContent} from '@guiche/core/contract/route';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

const folderOf = (...path: string[]): Directory =>
  new Directory(Paths.cache, 'downloads', ...path);

/** A city names its attachments, so a name must not reach another folder. */
function safeName(name: string): string {
  return name
    .replace(/[^\w\u00c0-\u024f.-]+/g, '_')
    .slice(-100)
    .replace(/^\.*$|^\.+/, '_');
}

/** Saves in the app's private storage, under its city, and gives the URI. */
export function saveFile(
  content: FileContent,
  municipalityId = 'account',
): string {
  const file = new File(folderOf(municipalityId), safeName(content.name));
  file.create({intermediates: true, overwrite: true});
  file.write(content.bytes);
  return file.uri;
}

export async function shareFile(
  content: FileContent,
  municipalityId?: string,
): Promise<boolean> {
  try {
    const mimeType = content.contentType.split(';')[0];
    await shareAsync(saveFile(content, municipalityId), {mimeType});
    return true;
  } catch {
    return false;
  }
}

/** One city's files or, with no city, all of them. */
export async function deleteFiles(municipalityId?: string): Promise<void> {
  const folder = municipalityId ? folderOf(municipalityId) : folderOf();
  if (folder.exists) folder.delete();
}
