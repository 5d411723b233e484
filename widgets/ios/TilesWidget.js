import { createHomeWidget } from "./createHomeWidget";
import { tapParts } from "./tapParts";
import { tileParts } from "./tileParts";

function drawTiles({ day, labels, notice }, family, parts) {
  "widget";
  const { HStack, VStack } = globalThis;
  const { columns, rows, heading } = {
    systemSmall: { columns: 1, rows: 2, heading: day.headings.short },
    systemMedium: { columns: 2, rows: 2, heading: day.headings.medium },
    systemLarge: { columns: 2, rows: 4, heading: day.headings.long },
  }[family];

  const { tiles, open, total } = parts;
  const withWeek = rows > 2;
  const counted = (label, count) => label.replaceAll("{count}", count);
  const times = (length, make) => Array.from({ length }, (_, index) => make(index));

  function summary() {
    if (total === 0) return "";
    if (open === 0) return withWeek ? labels.allDone : counted(labels.progress, total);
    const hidden = open - tiles.slice(0, columns * rows).filter((tile) => !tile.isDone).length;
    const more = hidden > 0 && columns > 1 ? " · " + counted(labels.more, hidden) : "";
    return counted(labels.open, open) + more;
  }

  function body() {
    if (total === 0) return parts.message("square.grid.2x2", labels.empty);
    if (open === 0 && !withWeek) return parts.message("checkmark.circle.fill", labels.allDone);
    // Every tile that the snapshot held was a task finished here on an earlier day.
    if (tiles.length === 0) return parts.message("square.grid.2x2", notice);
    const slot = (tile) => (tile ? parts.tileView(tile, withWeek) : parts.emptySlot());
    return times(rows, (row) => (
      <HStack spacing={6}>{times(columns, (column) => slot(tiles[row * columns + column]))}</HStack>
    ));
  }

  return parts.surface(
    <VStack spacing={6}>
      {parts.header(heading, summary())}
      {body()}
    </VStack>,
  );
}

export default createHomeWidget("Tiles", drawTiles, [tapParts, tileParts]);
