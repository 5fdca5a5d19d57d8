/** A button that a shared component draws for its caller. */
export interface LabelledAction {
  label: string;
  onPress: () => void;
}
