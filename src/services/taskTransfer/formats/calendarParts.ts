import ICAL from "ical.js";

import { damaged, type TextFile } from "../incoming";
import { cachedZone, readStamp, zoneNamed, type Zone } from "../stamps";

/** ical.js's plain form (jCal), which is several times quicker to read than its classes. */
export type Property = [name: string, parameters: Record<string, string>, type: string, ...values: unknown[]];
export type Component = [name: string, properties: Property[], children: Component[]];

/** Properties that only this app writes, for what the standard has no place for. */
export const OWN = {
  list: "x-nte-list",
  repeatFrom: "x-nte-repeat-from",
  repeatStart: "x-nte-repeat-start",
  lead: "x-nte-minutes-before"
};

export const allOf = ([, properties]: Component, name: string) => properties.filter(([each]) => each === name);
export const valuesOf = (property?: Property) => property?.slice(3).map(String) ?? [];

export function textIn([, properties]: Component, name: string) {
  return valuesOf(properties.find(([each]) => each === name))[0] ?? "";
}

/** Each component of one kind, parsed only as it is asked for, so a large file does not hold up the screen. */
export function* componentsIn(file: TextFile, kind: "VTODO" | "VTIMEZONE"): Generator<Component> {
  for (const chunk of file.text.split(new RegExp(`^BEGIN:${kind}[ \\t]*$`, "im")).slice(1)) {
    const end = chunk.search(new RegExp(`^END:${kind}[ \\t]*$`, "im"));
    if (end < 0) throw damaged(file, "an entry has no end");
    let body = chunk.slice(0, end);
    // A broken rule would make ical.js refuse the whole task. A line without a name continues the one above.
    if (kind === "VTODO") body = body.replace(/^RRULE(?=[;:])/gim, "X-RRULE").replace(/\n(?![\w-]+[;:]|\s|$)/g, "\\n");
    try {
      yield ICAL.parse(`BEGIN:${kind}${body}END:${kind}`) as Component;
    } catch (error) {
      if (kind === "VTODO")
        throw damaged(file, error instanceof Error ? error.message.slice(0, 80) : "an entry is unreadable");
    }
  }
}

/** Gives a function that reads a date property in its zone, whether the device knows it or the file describes it. */
export function stampReader(file: TextFile) {
  const described = new Map<string, Zone>();
  for (const zone of componentsIn(file, "VTIMEZONE")) {
    // Any other rule could keep ical.js busy for ever.
    const rules = zone[2].flatMap((period) => allOf(period, "rrule")).map(([, , , rule]) => rule as { freq?: string });
    if (rules.every(({ freq }) => freq === "YEARLY")) described.set(textIn(zone, "tzid"), describedZone(zone));
  }
  return (property: Property | undefined, value = valuesOf(property)[0] ?? "") => {
    const name = property?.[1].tzid ?? "";
    const zone = zoneNamed(name) ?? described.get(name) ?? zoneNamed(/\w+\/\w+$/.exec(name)?.[0] ?? "");
    // ical.js reads a date that lacks VALUE=DATE as "2027-01-06T::".
    const stamp = readStamp(value.replace(/T::$|:$/, ""), zone);
    return stamp && { ...stamp, zone, unknownZone: name && !zone && stamp.time && stamp.instant === null ? name : "" };
  };
}

function describedZone(component: Component): Zone {
  const zone = new ICAL.Timezone(new ICAL.Component(component));
  const offsetAtWall = (wall: number) => zone.utcOffset(ICAL.Time.fromJSDate(new Date(wall), true)) / 60;
  return cachedZone((instant) => offsetAtWall(instant + offsetAtWall(instant) * 60_000));
}
