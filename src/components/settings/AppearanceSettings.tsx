import { useSetting } from "../../hooks/useSettings";
import { accents, type Accent } from "../../theme/colors";
import { Choice } from "../Choice";
import { Section } from "../Section";

const THEMES = [
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "system", label: "System" }
] as const;

const ACCENTS = Object.entries(accents).map(([value, { name, fill }]) => ({
  value: value as Accent,
  label: name,
  color: fill
}));

const LAYOUTS = [
  { value: "list", label: "List", icon: "list-outline" },
  { value: "grid", label: "Grid", icon: "grid-outline" }
] as const;

const WEEK_STARTS = [
  { value: "mon", label: "Monday" },
  { value: "sun", label: "Sunday" }
] as const;

export function AppearanceSettings() {
  return (
    <Section title="Appearance">
      <Choice label="Theme" options={THEMES} {...useSetting("theme")} />
      <Choice label="Accent colour" options={ACCENTS} {...useSetting("accent")} />
      <Choice label="Notes layout" options={LAYOUTS} {...useSetting("notesLayout")} />
      <Choice label="Files layout" options={LAYOUTS} {...useSetting("filesLayout")} />
      <Choice label="First day of the week" options={WEEK_STARTS} {...useSetting("weekStart")} />
    </Section>
  );
}
