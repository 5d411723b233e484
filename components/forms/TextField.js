import { useController } from "react-hook-form";
import Field from "./Field";
import Input from "./Input";

export default function TextField({ control, name, label, fieldClassName, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error} className={fieldClassName}>
      <Input field={field} error={fieldState.error} label={label} {...props} />
    </Field>
  );
}
