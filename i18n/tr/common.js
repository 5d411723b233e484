export default {
  common: {
    back: "Geri",
    cancel: "Vazgeç",
    close: "Kapat",
    delete: "Sil",
    edit: "Düzenle",
    retry: "Yeniden dene",
    save: "Kaydet",
    settings: "Ayarlar",
    today: "Bugün",
    tomorrow: "Yarın",
    yesterday: "Dün",
  },
  welcome: {
    title: "Gününüz tek panoda",
    together: "Bugünün etkinlikleri, görevleri ve alışkanlıkları yan yana.",
    private: "Her şey bu telefonda kalır. Hesap yok, sunucu yok, reklam yok.",
    calendars: "Takvimleriniz yalnızca okunur; kopyalanmaz, değiştirilmez.",
    skip: "Şimdi değil",
  },
  failure: {
    read: "Verileriniz şu anda okunamadı. Hiçbir şey değişmedi.",
    save: "Kaydedilemedi, hiçbir şey değişmedi. Yeniden deneyin.",
  },
  obstacle: {
    waiting: {
      title: "Day Board başka bir sekmede açık",
      body: "Verilerinizi aynı anda tek sekme kullanabilir. Diğerini kapatınca bu sekme devam eder.",
    },
    newer: {
      title: "Day Board’u güncelleyin",
      body: "Verileriniz daha yeni bir sürümle kaydedilmiş. Olduğu gibi duruyor ve güncelleyince açılacak.",
    },
    unreadable: {
      title: "Verileriniz açılamadı",
      body: "Hiçbir şey değiştirilmedi ya da silinmedi. Boş yer olduğundan emin olup yeniden deneyin.",
    },
    crashed: {
      title: "Bir sorun oluştu",
      body: "Görevleriniz ve alışkanlıklarınız güvende.",
    },
  },
  notFound: {
    title: "Bulunamadı",
    body: "Burada bir şey yok. Silinmiş olabilir.",
    toBoard: "Bugüne git",
  },
  sample: {
    calendar: "Örnek takvim",
    meeting: "Örnek: ekip toplantısı",
    lunch: "Örnek: öğle yemeği",
    walk: "Örnek: akşam yürüyüşü",
  },
};
