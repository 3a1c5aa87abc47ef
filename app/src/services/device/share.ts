import {Share} from 'react-native';

/** False when there is no share sheet, so the caller can copy instead. */
export function shareText(text: string): Promise<boolean> {
  return Share.share({message: text}).then(
    () => true,
    () => false,
  );
}
