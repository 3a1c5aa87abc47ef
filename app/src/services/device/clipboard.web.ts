// expo-clipboard's own fallback reports success even when nothing was copied.
export function copyText(text: string): Promise<boolean> {
  return navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
}
