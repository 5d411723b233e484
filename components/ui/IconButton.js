import { clsx } from "clsx";
import { colors } from "../../src/design";
import Tappable from "./Tappable";

export default function IconButton({
  icon: Icon,
  size = 22,
  color = colors.textSecondary,
  className,
  ...props
}) {
  return (
    <Tappable className={clsx("items-center justify-center rounded-full", className)} {...props}>
      <Icon size={size} color={color} />
    </Tappable>
  );
}
