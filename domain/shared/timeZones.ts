import { tzOffset } from '@date-fns/tz';

/** Hermes throws for a name that the system does not list: Android 7 lacks recent names, and iOS `Asia/Kolkata`. */
const PORTABLE_TIME_ZONES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Qostanay', 'Asia/Almaty'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

/** Returns an equivalent name of the IANA zone `timeZone` that every supported phone accepts. */
export function getPortableTimeZone(timeZone: string): string {
  return PORTABLE_TIME_ZONES.get(timeZone) ?? timeZone;
}

/** Returns the offset of `timeZone` from UTC at `date`, or NaN for an unknown zone. */
export function getUtcOffsetMinutes(timeZone: string, date: Date): number {
  return tzOffset(getPortableTimeZone(timeZone), date);
}
