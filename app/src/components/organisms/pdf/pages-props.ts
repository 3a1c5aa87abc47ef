export interface PagesProps {
  bytes: Uint8Array;
  label: string;
  /** Must keep its identity. False when the file cannot be drawn. */
  onDrawn: (drawn: boolean) => void;
}
