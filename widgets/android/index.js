"use no memo";
import isEqual from "fast-deep-equal";
import { PixelRatio } from "react-native";
import { getWidgetInfo, requestWidgetUpdateById } from "react-native-android-widget";
import { THEME } from "../options";
import AgendaWidget from "./AgendaWidget";
import { gridSvg } from "./drawings";
import { agendaGeometry, tilesGeometry } from "./geometry";
import { Message, Surface } from "./parts";
import TilesWidget from "./TilesWidget";

// Each drawing writes a PNG, so one that would come out the same is skipped.
const lastDrawn = new Map();

/** The widgets of one name, "Tiles" or "Agenda", that are on the home screen. */
export async function placedWidgets(name) {
  const geometryOf = name === "Tiles" ? tilesGeometry : agendaGeometry;
  return (await getWidgetInfo(name)).map(({ widgetName, widgetId, width, height }) => ({
    widgetName,
    widgetId,
    size: { width, height },
    geometry: geometryOf({ width, height }, PixelRatio.getFontScale()),
  }));
}

/** Draws the snapshot's first day, which must have been built at `now`. */
export async function drawWidget(widget, snapshot, now) {
  const { widgetName, widgetId, geometry } = widget;
  if (isEqual(lastDrawn.get(widgetId), { widget, snapshot })) return;

  const [day] = snapshot.days;
  const Widget = !day ? Notice : widgetName === "Tiles" ? TilesWidget : AgendaWidget;
  await requestWidgetUpdateById({
    widgetName,
    widgetId,
    renderWidget: () => <Widget snapshot={snapshot} day={day} geometry={geometry} now={now} />,
  });
  lastDrawn.set(widgetId, { widget, snapshot });
}

/** The system has asked about this widget, so its picture may be gone. */
export function forgetDrawing(widgetId) {
  lastDrawn.delete(widgetId);
}

function Notice({ snapshot: { notice }, geometry }) {
  return (
    <Surface spoken={[notice]}>
      <Message svg={gridSvg(THEME.secondary)} text={notice} geometry={geometry} />
    </Surface>
  );
}
