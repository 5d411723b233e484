// What the phone itself holds for the widgets. It outlives restartApp.
export const homeScreen = {};

/** iOS: each widget's layout text and first props, as the app last registered them. */
export const layouts = {};

export function resetHomeScreen() {
  Object.assign(homeScreen, {
    platform: "ios",
    /** iOS: the stored entries by widget name, and how often each was replaced. */
    timelines: {},
    writes: { Tiles: 0, Agenda: 0 },
    /** iOS: a test may set one extension to draw with, such as one in another locale. */
    extension: null,
    /** Android: `{ widgetName, widgetId, width, height, tree, draws }` by id. */
    placed: new Map(),
    onDraw: null,
  });
}

/** Which platform's widgets publishing updates: "ios", as each test starts, or "android". */
export function runWidgetsOn(platform) {
  homeScreen.platform = platform;
}

/** A copy, as user defaults would give back. They cannot hold null or undefined. */
export function stored(value) {
  return JSON.parse(
    JSON.stringify(value, (key, field) => {
      if (field === null || field === undefined) throw new Error(`Cannot store ${key}: ${field}`);
      return field;
    }),
  );
}

export const expoWidgets = {
  createWidget(name, layout, initialProps) {
    layouts[name] = { layout, initialProps: stored(initialProps) };
    return {
      async getTimeline() {
        const entries = stored(homeScreen.timelines[name] ?? []);
        return entries.map(({ timestamp, props }) => ({ date: new Date(timestamp), props }));
      },
      updateTimeline(entries) {
        homeScreen.writes[name] += 1;
        homeScreen.timelines[name] = stored(
          entries.map(({ date, props }) => ({ timestamp: date.getTime(), props })),
        );
      },
    };
  },
};

export const androidModule = {
  async getWidgetInfo(name) {
    return [...homeScreen.placed.values()].filter(({ widgetName }) => widgetName === name);
  },
  drawWidgetById({ light }, name, widgetId) {
    const widget = homeScreen.placed.get(widgetId);
    Object.assign(widget, { tree: light, draws: widget.draws + 1 });
    homeScreen.onDraw?.(widget);
  },
};
