// What fits in an Android widget of a given size, in dp. The text size is applied here and not by
// the system, so the arithmetic and the picture always agree.
import { layout, typeScale } from "../../src/design";
import { EVENTS_SHOWN } from "../options";

export const PADDING = 12;
export const GAP = 6;
export const WEEK_HEIGHT = 22;
export const TEXT_SIZES = {
  number: 40,
  heading: typeScale.body.size,
  title: typeScale.detail.size,
  detail: typeScale.caption.size,
  time: typeScale.initial.size,
};

// A line of Inter with the font padding that Android adds, as a share of the text size.
const LINE = 1.44;
const NARROWEST_TILE = 108;
const AGENDA_SIDE = 112;
const NARROWEST_EVENT_CARD = 116;
const SYMBOL = 48;
// The room that the whole weekday and "+N more" need, and then the month too.
const WIDE_HEADER = 220;
const FULL_HEADER = 320;

const HEADER = TEXT_SIZES.heading * LINE;
const TITLE = TEXT_SIZES.title * LINE;
const TILE_TEXT = 2 * TITLE;
const EVENT_TEXT = (TEXT_SIZES.title + TEXT_SIZES.time) * LINE;
const TALLY = (TEXT_SIZES.number + TEXT_SIZES.detail) * LINE;

export function tilesGeometry(size, textScale) {
  const { width, height, scale, headerHeight } = roomIn(size, textScale);
  const tileHeight = Math.max(layout.target, TILE_TEXT * scale + GAP);
  const rowsOf = (rowHeight) => fitting(height - headerHeight, rowHeight);
  const withWeek = rowsOf(tileHeight + WEEK_HEIGHT) >= 2;
  // Two columns come early, as on the board. A third must leave each title more room.
  const columnsOf = (tileWidth) => fitting(width, tileWidth * scale);
  const columns = Math.max(Math.min(2, columnsOf(NARROWEST_TILE)), columnsOf(NARROWEST_TILE * 1.4));

  const rows = rowsOf(tileHeight + (withWeek ? WEEK_HEIGHT : 0));
  const rowHeight = (height - headerHeight + GAP) / rows - GAP;
  const textTop = (rowHeight - (withWeek ? WEEK_HEIGHT : 0) - TILE_TEXT * scale) / 2;
  const headerWidth = width / scale;
  const isFull = headerWidth >= FULL_HEADER && rows > 2;

  return {
    scale,
    headerHeight,
    heading: isFull ? "long" : headerWidth >= WIDE_HEADER ? "medium" : "short",
    hasRoomForMore: headerWidth >= WIDE_HEADER * 0.85,
    columns,
    rows,
    columnWidth: (width + GAP) / columns - GAP,
    withWeek,
    textTop,
    // A task has no week, and can give that room to its title.
    hasTallTasks: withWeek && textTop + WEEK_HEIGHT >= TITLE * scale,
    hasRoomForSymbol: height - headerHeight >= SYMBOL + TILE_TEXT * scale,
  };
}

export function agendaGeometry(size, textScale) {
  const { width, height, scale, headerHeight } = roomIn(size, textScale);
  const sideWidth = AGENDA_SIDE * scale;
  const isWide =
    width >= sideWidth + GAP + NARROWEST_EVENT_CARD * scale &&
    height >= (HEADER + TALLY + TEXT_SIZES.detail * LINE) * scale;
  const listHeight = isWide ? height : height - headerHeight;
  const rows = fitting(listHeight, EVENT_TEXT * scale, isWide ? GAP : 0);

  return {
    scale,
    headerHeight,
    isWide,
    sideWidth,
    rows: Math.min(rows, EVENTS_SHOWN),
    hasRoomForSymbol: listHeight >= SYMBOL + TILE_TEXT * scale,
  };
}

// Large text shows fewer things, and stops growing where even one would be clipped.
function roomIn(size, textScale) {
  const [width, height] = [size.width - 2 * PADDING, size.height - 2 * PADDING];
  const largest = Math.min((height - 2 * GAP) / (HEADER + TILE_TEXT), width / NARROWEST_TILE);
  const scale = Math.min(textScale, Math.max(largest, 1));
  const header = HEADER * scale + GAP;
  const headerHeight = height >= header + layout.target ? header : 0;
  return { width, height, scale, headerHeight };
}

function fitting(room, length, gap = GAP) {
  return Math.max(1, Math.floor((room + gap) / (length + gap)));
}
