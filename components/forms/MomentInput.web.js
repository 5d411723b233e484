import { boxClass } from "./Field";

/** The system's picker draws nothing in a browser, which has its own. */
export default function MomentInput({ field, error, label, mode }) {
  const { ref, name, value, onChange, onBlur } = field;
  return (
    <input
      ref={ref}
      type={mode}
      // Without an upper limit, a browser lets the year run to six digits.
      max={mode === "date" ? "2999-12-31" : undefined}
      data-testid={`field-${name}`}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      onBlur={onBlur}
      className={`h-12 w-full ${boxClass(error)}`}
    />
  );
}
