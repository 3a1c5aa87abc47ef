import type {FileContent} from '@guiche/core/contract/route';

// A browser keeps a file in memory only, for as long as its address lives.
const cityByAddress = new Map<string, string | undefined>();

export function saveFile(
  content: FileContent,
  municipalityId?: string,
): string {
  const bytes = content.bytes as Uint8Array<ArrayBuffer>;
  const blob = new Blob([bytes], {type: content.contentType});
  const address = URL.createObjectURL(blob);
  cityByAddress.set(address, municipalityId);
  return address;
}

export async function shareFile(
  content: FileContent,
  municipalityId?: string,
): Promise<boolean> {
  const link = document.createElement('a');
  link.href = saveFile(content, municipalityId);
  link.download = content.name;
  link.click();
  return true;
}

export async function deleteFiles(municipalityId?: string): Promise<void> {
  for (const [address, city] of cityByAddress) {
    if (municipalityId && city !== municipalityId) continue;
    URL.revokeObjectURL(address);
    cityByAddress.delete(address);
  }
}
