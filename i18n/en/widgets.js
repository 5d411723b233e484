export default {
  widgets: {
    heading: "{{weekday}} {{day}}",
    open: "{{value}} open",
    more: "+{{value}} more",
    progress: "{{value}} of {{value}}",
    weekly: "{{value}} of {{target}}",
    openTiles_one: "open tile",
    openTiles_other: "open tiles",
    check: "Check off",
    reopen: "Mark not done",
    noMoreEvents: "No more events",
    notConnected: "Calendars not connected",
    openToStart: "Open Day Board to get started",
    openToRefresh: "Open to refresh",
  },
};
