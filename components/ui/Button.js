import { clsx } from "clsx";
import Tappable from "./Tappable";
import Txt from "./Txt";

const VARIANTS = {
  primary: { fill: "bg-text", tone: "inverse" },
  secondary: { fill: "bg-graphite", tone: "primary" },
  danger: { fill: "bg-graphite", tone: "danger" },
  plain: { fill: "bg-transparent", tone: "primary" },
};

export default function Button({ title, variant = "primary", className, ...props }) {
  const { fill, tone } = VARIANTS[variant];
  return (
    <Tappable
      className={clsx("items-center justify-center rounded-card px-4 py-3.5", fill, className)}
      {...props}
    >
      <Txt variant="strong" tone={tone} className="text-center">
        {title}
      </Txt>
    </Tappable>
  );
}
