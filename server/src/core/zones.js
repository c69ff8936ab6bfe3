import { TZDate, tzOffset } from '@date-fns/tz';
import { getCountries } from 'libphonenumber-js/mobile';

import { DAY, MINUTE, toIso } from '#domain';

/** Node still calls these zones by names that their people no longer use. */
const RENAMED = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

const currentName = (zone) => RENAMED[zone] ?? zone;

export const zoneNames = () => [...new Set([...Intl.supportedValuesOf('timeZone').map(currentName), 'UTC'])].sort();

/** A zone's current name, from any alias in any case, or null. A bare offset is no zone: it has no summer time. */
export function zoneNamed(typed) {
  if (!/^[a-z]/i.test(typed)) return null;
  try {
    const timeZone = typed.replaceAll(' ', '_');
    return currentName(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return null;
  }
}

/** Node 20 has the property, and later releases have the method. */
const zonesOf = (locale) => locale.getTimeZones?.() ?? locale.timeZones ?? [];

const countriesByZone = () =>
  new Map(
    getCountries().flatMap((region) =>
      zonesOf(new Intl.Locale('und', { region })).map((zone) => [currentName(zone), region]),
    ),
  );

let countries;

/** A zone's two-letter country code, or null for one such as UTC. */
export const countryOfZone = (zone) => (countries ??= countriesByZone()).get(zone) ?? null;

const offsetOf = (zone, time) => tzOffset(zone, new Date(time));

/** When a calendar date (YYYY-MM-DD) starts in a zone, and when the next one does. */
export function dayBounds(zone, date) {
  const [year, month, day] = date.split('-').map(Number);
  const startOf = (each) => toIso(new TZDate(year, month - 1, each, zone).getTime());
  return { start: startOf(day), end: startOf(day + 1) };
}

export const todayBounds = (zone, now) => dayBounds(zone, clockReading(zone, now).slice(0, 10));

/** The first minute after `early` with another offset, given that `late` has one. */
function momentOfChange(zone, early, late) {
  if (late - early <= MINUTE) return late;
  const middle = early + Math.floor((late - early) / MINUTE / 2) * MINUTE;
  const unchanged = offsetOf(zone, middle) === offsetOf(zone, early);
  return unchanged ? momentOfChange(zone, middle, late) : momentOfChange(zone, early, middle);
}

const changesByYear = new Map();

function changesIn(zone, year) {
  const key = `${zone} ${year}`;
  if (!changesByYear.has(key)) {
    const changes = [];
    for (let day = Date.UTC(year, 0); day < Date.UTC(year + 1, 0); day += DAY) {
      const minutes = offsetOf(zone, day + DAY);
      if (minutes !== offsetOf(zone, day)) changes.push({ from: toIso(momentOfChange(zone, day, day + DAY)), minutes });
    }
    changesByYear.set(key, changes);
  }
  return changesByYear.get(key);
}

/** The zone as the table that domain/time.js reads, from before any record of the company to two years ahead. */
export function utcOffsets({ timezone, created_at }, now) {
  const first = Date.parse(created_at) - 100 * DAY;
  const offsets = [{ from: toIso(first), minutes: offsetOf(timezone, first) }];
  for (let year = new Date(first).getUTCFullYear(); year <= new Date(now).getUTCFullYear() + 2; year += 1) {
    offsets.push(...changesIn(timezone, year).filter((change) => change.from > offsets[0].from));
  }
  return offsets;
}

/** What a zone's clocks show, as YYYY-MM-DDTHH:MM. Such readings sort in order, whatever daylight saving does. */
export const clockReading = (zone, now) => toIso(now + offsetOf(zone, now) * MINUTE).slice(0, 16);
