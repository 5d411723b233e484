import { getCalendars, getLocales } from "expo-localization";

const NOVEMBER_22_AT_1PM = Date.UTC(2000, 10, 22, 13);

export function readDeviceLocale() {
  const locales = getLocales();
  // Read from a formatted sample, as formatToParts mislabels the parts on iOS.
  const options = { month: "numeric", day: "numeric", hour: "numeric", timeZone: "UTC" };
  const latinDigits = `${locales[0].languageTag.split("-u-")[0]}-u-ca-gregory-nu-latn`;
  const sample = new Intl.DateTimeFormat(latinDigits, options).format(NOVEMBER_22_AT_1PM);
  // A phone has a 24-hour switch of its own. A browser only has its locale's custom.
  const { uses24hourClock } = getCalendars()[0];

  return {
    languages: locales.map((locale) => locale.languageCode),
    monthFirst: sample.indexOf("11") < sample.indexOf("22"),
    hour12: !(uses24hourClock ?? sample.includes("13")),
  };
}
