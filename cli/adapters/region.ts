/** The region of the process's locale, which `LC_ALL` or `LANG` sets. */
export function processRegion(): string | undefined {
  return new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).maximize().region;
}
