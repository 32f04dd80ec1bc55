type LocaleWithWeeks = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

// expo-localization passes on the browser's numbering, from Monday, as if it were the phone's.
const locale: LocaleWithWeeks = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
const firstWeekday = (locale.getWeekInfo?.().firstDay ?? 1) % 7;

export const useFirstWeekday = () => firstWeekday;
