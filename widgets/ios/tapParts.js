/**
 * The day as it stands after the taps that the app has not yet taken in. A tap is
 * `{ id, itemId, date, count, isTask, done }`. The patched library merges it into the props of its
 * own day and of every later one, so a task done tonight is not overdue tomorrow.
 */
export function tapParts(props) {
  "widget";
  const { day, stamp } = props;
  if (!day) return {};

  const taps = Object.keys(props)
    .filter((key) => key.startsWith("tap/"))
    .map((key) => props[key]);
  const own = taps.filter((tap) => tap.date === day.date);
  const earlier = taps.filter((tap) => tap.date < day.date);

  function tapped(tile, place) {
    const count = own.find((tap) => tap.itemId === tile.id)?.count ?? tile.count;
    const isDone = count >= tile.target;
    const before = earlier.filter((tap) => tap.itemId === tile.id);
    const thisWeek = before.filter((tap) => day.week.includes(tap.date));
    const otherDays = (tile.weekly?.otherDays ?? 0) + thisWeek.filter((tap) => tap.done).length;
    const week = tile.week?.map((state, index) => {
      const tap = thisWeek
        .concat(own)
        .find((t) => t.itemId === tile.id && t.date === day.week[index]);
      return tap ? (tap.done ? "done" : "partial") : state;
    });
    const isMet = count === 0 && otherDays >= tile.weekly?.target;
    const isGone = tile.isTask ? before.length > 0 : isMet;
    const days = otherDays + (isDone ? 1 : 0);
    return Object.assign({}, tile, { place, count, isDone, days, week, isGone });
  }

  // The id is the same each time the timeline is read, so the app applies the tap once.
  function press(tile) {
    const count = tile.count + 1;
    const tap = {
      id: [stamp, day.date, tile.place, count].join("-"),
      itemId: tile.id,
      date: day.date,
      count,
      isTask: tile.isTask,
      done: count >= tile.target,
    };
    // A key for each tile and day, so that no merge erases another's tap if the clock goes back.
    return { [["tap", day.date, tile.id].join("/")]: tap };
  }

  const held = day.tiles.map(tapped);
  const tasksGone = new Set(earlier.filter((tap) => tap.isTask).map((tap) => tap.itemId)).size;
  const gone = tasksGone + held.filter((tile) => tile.isGone && !tile.isTask).length;
  const tiles = held.filter((tile) => !tile.isGone).sort((a, b) => a.isDone - b.isDone);
  const finished = tiles.filter((tile) => tile.isDone && day.tiles[tile.place].count < tile.target);

  return { press, tiles, open: day.open - gone - finished.length, total: day.total - gone };
}
