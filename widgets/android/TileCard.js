"use no memo";
import { FlexWidget, SvgWidget } from "react-native-android-widget";
import { layout, radius } from "../../src/design";
import { faceOf, withCount } from "../../utils/blanks";
import { ringSvg, weekSvg } from "./drawings";
import { WEEK_HEIGHT } from "./geometry";
import { Line, OPEN_TODAY, SHARE_OF_COLUMN, SHARE_OF_ROW } from "./parts";

const RING = 25;

export default function TileCard({ tile, day, snapshot, geometry: { scale, withWeek } }) {
  const done = tile.count >= tile.target;
  const state = done ? "done" : "open";
  const palette = snapshot.palettes[tile.palette][state];
  const face = faceOf(tile, state);
  const detail = withCount(face.detail, tile.count);
  const { labels } = snapshot;
  const action = done ? labels.reopen : tile.target > 1 ? labels.addOne : labels.check;
  const week = tile.week?.map((dayState, index) => ({
    state: dayState,
    isToday: day.week[index] === day.date,
  }));

  return (
    <FlexWidget
      style={{ ...SHARE_OF_ROW, borderRadius: radius.control, backgroundColor: palette.fill }}
    >
      <FlexWidget style={{ ...SHARE_OF_COLUMN, flexDirection: "row" }}>
        <FlexWidget
          {...OPEN_TODAY}
          accessibilityLabel={`${tile.title}, ${withCount(face.spoken, tile.count)}`}
          style={{ ...SHARE_OF_ROW, paddingLeft: 10, justifyContent: "center" }}
        >
          <Line
            text={tile.title}
            kind="title"
            scale={scale}
            color={palette.title}
            lines={detail ? 1 : 2}
          />
          {detail !== "" && (
            <Line text={detail} kind="detail" scale={scale} color={palette.detail} />
          )}
        </FlexWidget>
        <FlexWidget
          clickAction="CHECK"
          // The picture can outlive its day, so the click says which day it showed.
          clickActionData={{ itemId: tile.id, date: day.date, done }}
          accessibilityLabel={`${action}: ${tile.title}`}
          style={{
            width: layout.target,
            height: "match_parent",
            borderRadius: radius.control,
            alignItems: "center",
            justifyContent: "center",
          }}
        >
          <SvgWidget svg={ringSvg(tile, palette)} style={{ width: RING, height: RING }} />
        </FlexWidget>
      </FlexWidget>
      {withWeek && (
        <FlexWidget style={{ width: "match_parent", height: WEEK_HEIGHT, paddingHorizontal: 6 }}>
          {week && (
            <SvgWidget svg={weekSvg(week, palette)} style={{ width: "match_parent", height: 17 }} />
          )}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
