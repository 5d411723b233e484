export default {
  widgets: {
    heading: "{{day}} {{weekday}}",
    open: "{{value}} açık",
    more: "+{{value}} daha",
    progress: "{{value}}/{{value}}",
    weekly: "Hafta {{value}}/{{target}}",
    openTiles_one: "açık kart",
    openTiles_other: "açık kart",
    check: "İşaretle",
    reopen: "İşareti kaldır",
    noMoreEvents: "Başka etkinlik yok",
    notConnected: "Takvimler bağlı değil",
    openToStart: "Başlamak için Day Board’u açın",
    openToRefresh: "Yenilemek için açın",
  },
};
