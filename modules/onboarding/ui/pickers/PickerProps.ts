export interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}
