/** A button that a shared component draws for its caller. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
}
