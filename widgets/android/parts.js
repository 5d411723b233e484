// The library calls these as plain functions, so they use no hooks and must not be compiled to any.
"use no memo";
import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";
import { fonts } from "../../src/design";
import { THEME } from "../options";
import { GAP, PADDING, TEXT_SIZES } from "./geometry";

export const OPEN_TODAY = { clickAction: "OPEN_URI", clickActionData: { uri: THEME.link } };

/** Equal shares of a row's width, and of a column's height. */
export const SHARE_OF_ROW = { flex: 1, width: 0, height: "match_parent" };
export const SHARE_OF_COLUMN = { flex: 1, height: 0, width: "match_parent" };

const FAMILIES = { number: fonts.bold, heading: fonts.semibold, title: fonts.semibold };

/** The widget is a picture, so `spoken` must list whatever no tap area speaks for. */
export function Surface({ spoken, style, children }) {
  return (
    <FlexWidget
      {...OPEN_TODAY}
      accessibilityLabel={spoken.filter(Boolean).join(", ")}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: PADDING,
        borderRadius: 22,
        backgroundColor: THEME.background,
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}

export function Line({ text, kind, scale, color = THEME.text, lines = 1, style }) {
  const fontFamily = FAMILIES[kind] ?? fonts.regular;
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize: TEXT_SIZES[kind] * scale, color, ...style }}
    />
  );
}

export function Header({ title, summary, geometry: { scale, headerHeight } }) {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: headerHeight - GAP,
        marginBottom: GAP,
        paddingHorizontal: 2,
        flexDirection: "row",
        alignItems: "center",
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <Line text={title} kind="heading" scale={scale} />
      </FlexWidget>
      <Line text={summary} kind="detail" scale={scale} color={THEME.secondary} />
    </FlexWidget>
  );
}

export function Message({ svg, side = 30, text, geometry: { scale, hasRoomForSymbol } }) {
  return (
    <FlexWidget style={{ ...SHARE_OF_COLUMN, alignItems: "center", justifyContent: "center" }}>
      {hasRoomForSymbol && (
        <SvgWidget svg={svg} style={{ width: side, height: side, marginBottom: 8 }} />
      )}
      <Line text={text} kind="title" scale={scale} lines={2} style={{ textAlign: "center" }} />
    </FlexWidget>
  );
}

export function times(length, make) {
  return Array.from({ length }, (_, index) => make(index));
}
