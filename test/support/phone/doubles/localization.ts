// A double of expo-localization.
export const getLocales = () => [{ languageTag: 'en-US' }];
export const getCalendars = () => [{ timeZone: process.env.TZ ?? null, uses24hourClock: true }];
