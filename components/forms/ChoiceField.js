import { useController } from "react-hook-form";
import Choice from "../ui/Choice";
import Field from "./Field";

/** `deps` names the fields whose errors depend on this one. */
export default function ChoiceField({ control, name, label, options, deps, onChoose }) {
  const { field } = useController({ control, name, rules: { deps } });

  function choose(value) {
    field.onChange(value);
    onChoose?.(value);
  }

  return (
    <Field label={label} testID={`field-${name}`}>
      <Choice
        label={label}
        options={options.map((option) => ({ testID: `${name}-${option.value}`, ...option }))}
        value={field.value}
        onChange={choose}
      />
    </Field>
  );
}
