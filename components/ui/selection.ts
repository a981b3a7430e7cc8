export interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value extends string> {
  options: SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
