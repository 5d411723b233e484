import { clsx } from "clsx";
import { View } from "react-native";
import Tappable from "./Tappable";
import Txt from "./Txt";

/** One of a few options, each `{ value, title, label?, disabled?, testID? }`. */
export default function Choice({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card bg-graphite p-0.5"
    >
      {options.map(({ value: option, title, ...props }) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={clsx(
            "grow items-center justify-center rounded-control px-2",
            option === value ? "bg-text" : "bg-transparent",
          )}
          {...props}
        >
          <Txt variant="strong" tone={option === value ? "inverse" : "secondary"}>
            {title}
          </Txt>
        </Tappable>
      ))}
    </View>
  );
}
