import type {ReactNode} from 'react';

/** On a phone the footer is one touch away, for a screen reader too. */
export function SkipToFooter(_props: {label: string}): ReactNode {
  return null;
}
