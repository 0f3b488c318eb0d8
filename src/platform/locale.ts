import { getCalendars, getLocales } from "expo-localization";

import type { DeviceLocale } from "../services/settings/settings";

const SUNDAY = 1;

export function deviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  return {
    tag: languageTag.replace(/-u-.*/, ""),
    region: regionCode,
    currency: currencyCode,
    weekStart: getCalendars()[0].firstWeekday === SUNDAY ? "sun" : "mon"
  };
}

export function deviceTimeZone() {
  return getCalendars()[0].timeZone;
}
