// Dates and times as programs write them.
import { dayOf, momentOf, timeOf } from "../dates";
import { dayOfNumber, isRealDay, numberOfDay } from "../repeat/dayNumbers";
import type { Due } from "./incoming";

/** `instant` is null for a date, and for a time that names no zone. */
export type Stamp = { day: string; time: string | null; instant: number | null };

/** Minutes ahead of UTC at an instant. */
export type Zone = (instant: number) => number;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const STAMP =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d?):?(\d\d)(?::?(\d\d)([.,]\d+)?)? ?(Z|UTC|([+-])(\d\d):?(\d\d)?)?)?$/i;
/** New Zealand's summer midnight is 11:00 UTC of the day before; Hawaii's is 10:00 UTC of the same day. */
const FURTHEST_AHEAD_MS = 13 * 60 * MINUTE_MS;

const zones = new Map<string, Zone | null>();

/** ISO 8601 with or without its separators. `zone` applies to a time that names none. */
export function readStamp(text: string, zone?: Zone | null): Stamp | null {
  const [, year, month, date, hour, minute, second, fraction, named, sign, hours, minutes] =
    STAMP.exec(text.trim()) ?? [];
  const day = `${year}-${month}-${date}`;
  if (!isRealDay(day) || Number(hour) > 23 || Number(minute) > 59) return null;
  if (!hour) return { day, time: null, instant: null };
  const time = `${hour.padStart(2, "0")}:${minute}`;
  const seconds = Number(`${second ?? 0}.${fraction?.slice(1) ?? 0}`);
  const wall =
    numberOfDay(day) * DAY_MS + (Number(hour) * 60 + Number(minute)) * MINUTE_MS + Math.round(seconds * 1000);
  if (named) {
    const ahead = (sign === "-" ? -1 : 1) * (Number(hours ?? 0) * 60 + Number(minutes ?? 0));
    return { day, time, instant: wall - ahead * MINUTE_MS };
  }
  return { day, time, instant: zone ? wall - zone(wall - zone(wall) * MINUTE_MS) * MINUTE_MS : null };
}

/** On the device's clock. A time without a zone stays as written. */
export function dueOf({ day, time, instant }: Stamp): Due & { dueDate: string } {
  if (instant === null) return { dueDate: day, dueTime: time };
  return { dueDate: dayOf(new Date(instant)), dueTime: timeOf(new Date(instant)) };
}

export function dueText({ dueDate, dueTime }: Due) {
  return [dueDate, dueTime].filter(Boolean).join(" ");
}

export function instantOf(stamp: Stamp | null) {
  return stamp && (stamp.instant ?? momentOf(stamp.day, stamp.time ?? undefined).getTime());
}

export function clockIn(zone: Zone, instant: number) {
  const wall = new Date(instant + zone(instant) * MINUTE_MS).toISOString();
  return { dueDate: wall.slice(0, 10), dueTime: wall.slice(11, 16) };
}

/** The day meant by a midnight, in UTC or in the writer's zone, that was written as an instant. */
export function dayOfMidnight({ day, instant }: Stamp, zone?: Zone | null) {
  if (instant === null) return day;
  if (zone && instant % DAY_MS !== 0) return clockIn(zone, instant).dueDate;
  return dayOfNumber(Math.floor((instant + FURTHEST_AHEAD_MS) / DAY_MS));
}

/** A zone such as "Europe/Berlin", or null when the device does not know the name. */
export function zoneNamed(name: string): Zone | null {
  if (!zones.has(name)) zones.set(name, name ? lookUpZone(name) : null);
  return zones.get(name) ?? null;
}

/** Asks `exact` about once a day rather than once a task, since formatting is slow on phones. */
export function cachedZone(exact: Zone): Zone {
  const offsets = new Map<number, number>();
  function atStartOf(day: number) {
    if (!offsets.has(day)) offsets.set(day, exact(day * DAY_MS));
    return offsets.get(day) ?? 0;
  }
  return (instant) => {
    const day = Math.floor(instant / DAY_MS);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : exact(instant);
  };
}

function lookUpZone(timeZone: string) {
  const [date, clock] = ["numeric", "2-digit"] as const;
  const fields = { year: date, month: date, day: date, hour: clock, minute: clock, hour12: false };
  try {
    const format = new Intl.DateTimeFormat("en-US", { ...fields, timeZone });
    return cachedZone((instant) => {
      const [month = 1, day, year = 0, hour = 0, minute] = format.format(instant).match(/\d+/g)?.map(Number) ?? [];
      return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
    });
  } catch {
    return null;
  }
}
