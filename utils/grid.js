import { layout } from "../src/design";

const COMFORTABLE_TILE_WIDTH = 160;
const NARROWEST_TILE_WIDTH = 138;

// The part of each height that is text, and so grows with the text size.
const TILE_TEXT_HEIGHT = 76;
const STRIP_TEXT_HEIGHT = 38;

/** Heights follow from the text size alone, so no check or banner can move anything. */
export function boardGeometry({ width, height, textScale }) {
  const room = width - 2 * layout.margin + layout.gap;
  const fitting = (tileWidth) => Math.floor(room / (tileWidth * textScale + layout.gap));
  const columns = Math.max(
    1,
    fitting(COMFORTABLE_TILE_WIDTH),
    Math.min(2, fitting(NARROWEST_TILE_WIDTH)),
  );
  const growth = Math.max(textScale - 1, 0);
  const tileHeight = Math.round(layout.tileHeight + growth * TILE_TEXT_HEIGHT);

  return {
    columns,
    tileHeight,
    stripHeight: Math.round(layout.stripHeight + growth * STRIP_TEXT_HEIGHT),
    tilesOnScreen: columns * Math.ceil((height - tileHeight) / (tileHeight + layout.gap)),
  };
}
