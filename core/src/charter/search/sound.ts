/** In order: each rule sees the output of those above it. */
const SOUND_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/y/g, 'i'],
  [/w/g, 'v'],
  [/[sx]?c(?=[ei])/g, 's'],
  [/^h?ex(?=[aeiou])/, 'es'],
  [/x(?=[cpqt])/g, 's'],
  [/[cs]h/g, 'x'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/qu(?=[ei])/g, 'k'],
  // People leave the cedilla out, so these endings are read as having one.
  [/c(?=ao$|oes$)/g, 's'],
  [/([ae]n|[iou])c(?=[ao]s?$)/g, '$1s'],
  [/[cq]/g, 'k'],
  [/z/g, 's'],
  [/lh/g, 'li'],
  [/h/g, ''],
  [/m(?![aeiou])/g, 'n'],
  [/([aeio])l(?![aeioul])/g, '$1u'],
  [/([a-z])\1/g, '$1'],
];

/** A folded word as it sounds: "certidao" and "sertidao" give the same key. */
export function soundOf(word: string): string {
  // Short words are mostly acronyms, where every letter tells: ISS is not IS.
  if (word.length <= 3) return word;
  return SOUND_RULES.reduce(
    (sound, [spelling, spoken]) => sound.replace(spelling, spoken),
    word,
  );
}
