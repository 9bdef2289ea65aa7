interface SelectControlProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  unit?: string;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string | number>({
  label,
  value,
  options,
  unit = '',
  onChange,
}: SelectControlProps<Value>) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => onChange(options[target.selectedIndex] ?? value)}
      >
        {options.map((option) => (
          <option key={option} value={option}>{`${option}${unit}`}</option>
        ))}
      </select>
    </label>
  );
}

interface CheckboxControlProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxControl({ label, isChecked, onChange }: CheckboxControlProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
