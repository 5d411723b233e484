import { getCalendars, getLocales } from "expo-localization";

export function readDeviceLocale() {
  const locales = getLocales();
  const pattern = new Intl.DateTimeFormat(locales[0].languageTag, {
    month: "long",
    day: "numeric",
    hour: "numeric",
  });
  const order = pattern.formatToParts(0).map((part) => part.type);
  // A phone has a 24-hour switch of its own. A browser only has its locale's custom.
  const { uses24hourClock } = getCalendars()[0];

  return {
    languages: locales.map((locale) => locale.languageCode),
    monthFirst: order.indexOf("month") < order.indexOf("day"),
    hour12: uses24hourClock === null ? order.includes("dayPeriod") : !uses24hourClock,
  };
}
