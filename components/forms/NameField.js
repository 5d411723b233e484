import TextField from "./TextField";

/** The one field that must be typed, so Enter in it saves. */
export default function NameField({ form, ...props }) {
  return (
    <TextField
      control={form.control}
      enterKeyHint="done"
      submitBehavior="submit"
      // React Native Web knows only this older name for keeping the focus.
      blurOnSubmit={false}
      onSubmitEditing={form.save}
      {...props}
    />
  );
}
