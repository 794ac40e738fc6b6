/** A control of the preview panel. It starts checked. */
export function Checkbox({ label, onChange }: { label: string; onChange(isChecked: boolean): void }) {
  return (
    <label>
      <input type="checkbox" defaultChecked onChange={({ target }) => onChange(target.checked)} /> {label}
    </label>
  );
}
