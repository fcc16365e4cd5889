interface LocaleWithWeeks extends Intl.Locale {
  /** Monday is 1 and Sunday is 7. Firefox lacks it. */
  getWeekInfo?: () => { firstDay: number };
}

const MONDAY = 1;

/** The day on which weeks begin in the browser's region. Sunday is 0. */
export function firstWeekday(): number {
  const locale: LocaleWithWeeks = new Intl.Locale(
    new Intl.DateTimeFormat().resolvedOptions().locale,
  );
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
