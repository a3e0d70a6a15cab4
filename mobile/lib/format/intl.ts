// Hermes constructs an Intl formatter through the platform, which is too slow to repeat per list row.
function cacheFormatters<Options, Formatter>(
  createFormatter: (locale: string, options: Options) => Formatter,
): (locale: string, options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (locale, options) => {
    // A formatter keeps the time zone that it was created in, and members drive across zones.
    const key = JSON.stringify([locale, options, new Date().getTimezoneOffset()]);
    const formatter = formatters.get(key) ?? createFormatter(locale, options);
    formatters.set(key, formatter);
    return formatter;
  };
}

export const getDateFormatter = cacheFormatters(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);

export const getNumberFormatter = cacheFormatters(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);
