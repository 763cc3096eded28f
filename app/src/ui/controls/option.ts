export interface Option<Value> {
  value: Value;
  label: string;
  description?: string | null;
}

export interface ChoiceProps<Value> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
