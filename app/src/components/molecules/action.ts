export interface Action {
  label: string;
  /** When the label alone does not say what it acts on. */
  spokenLabel?: string;
  onPress: () => void;
  disabled?: boolean;
}
