export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}
