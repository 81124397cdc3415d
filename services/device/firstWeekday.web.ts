interface WeekInfo {
  /** From 1 for Monday to 7 for Sunday. */
  firstDay: number;
}

/** Browsers have the method, the older property, or neither. */
type WeekLocale = Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo };

/** expo-localization names no first weekday in a browser. */
export function firstWeekday(): number {
  const locale: WeekLocale = new Intl.Locale(navigator.language);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 0) % 7;
}
