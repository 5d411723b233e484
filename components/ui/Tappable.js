import { clsx } from "clsx";
import { Pressable } from "react-native";
import { spaceKeyProps } from "./keyProps";

/** Anything that can be pressed: at least thumb-sized, and dimmed under the finger. */
export default function Tappable({ role = "button", label, className, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={clsx(
        "min-h-target min-w-target active:opacity-70",
        disabled && "opacity-40",
        className,
      )}
      {...(role !== "button" && spaceKeyProps(props.onPress))}
      {...props}
    />
  );
}
