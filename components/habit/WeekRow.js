import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { WEEK_CELL, weekPaths } from "../../utils/weekShapes";
import Txt from "../ui/Txt";

const WIDTH = WEEK_CELL.width * 7;

/** Seven cells over their initials. The control that holds it speaks for it. */
export default function WeekRow({ week, palette, words }) {
  const { solid, shade, outline, faint } = weekPaths(week);
  return (
    <View aria-hidden className="-mx-1 max-w-[12rem]">
      <View style={{ aspectRatio: WIDTH / WEEK_CELL.height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${WEEK_CELL.height}`}>
          {shade ? <Path d={shade} fill={palette.shade} /> : null}
          {solid ? <Path d={solid} fill={palette.mark} /> : null}
          {outline ? (
            <Path d={outline} fill="none" stroke={palette.mark} strokeWidth={1.5} />
          ) : null}
          {faint ? (
            <Path d={faint} fill="none" stroke={palette.mark} strokeWidth={1.25} opacity={0.55} />
          ) : null}
        </Svg>
      </View>
      <View className="flex-row">
        {week.map(({ date, isToday }, index) => (
          <Txt
            key={index}
            variant={isToday ? "initialStrong" : "initial"}
            color={isToday ? palette.title : palette.detail}
            className="flex-1 text-center"
          >
            {words.weekday(date, "narrow")}
          </Txt>
        ))}
      </View>
    </View>
  );
}
