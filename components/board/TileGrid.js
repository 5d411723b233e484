import Sortable from "react-native-sortables";
import { LONG_PRESS_MS } from "../../constants/timing";
import { useTile } from "../../hooks/useTile";
import { useTileGrid } from "../../hooks/useTileGrid";
import { layout, motion } from "../../src/design";
import EmptyBoard from "./EmptyBoard";
import Tile from "./Tile";

export default function TileGrid({ scrollRef, columns, tileHeight, tilesOnScreen }) {
  const { ids, onDragStart, onDragEnd } = useTileGrid(tilesOnScreen);
  if (ids.length === 0) return <EmptyBoard />;

  return (
    <Sortable.Grid
      data={ids}
      renderItem={({ item, index }) => (
        <LiveTile id={item} height={tileHeight} isBelowFold={index >= tilesOnScreen} />
      )}
      columns={columns}
      columnGap={layout.gap}
      rowGap={layout.gap}
      scrollableRef={scrollRef}
      dragActivationDelay={LONG_PRESS_MS}
      dragActivationFailOffset={8}
      activationAnimationDuration={motion.quick}
      dropAnimationDuration={motion.settle}
      activeItemScale={1.05}
      inactiveItemOpacity={0.7}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      onDragStart={onDragStart}
      onDragEnd={onDragEnd}
    />
  );
}

function LiveTile({ id, height, isBelowFold }) {
  const tile = useTile(id, isBelowFold);
  // The grid lets go of a tile one render after the store does.
  return tile ? <Tile tile={tile} height={height} /> : null;
}
