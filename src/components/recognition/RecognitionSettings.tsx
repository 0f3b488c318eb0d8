import { useSetting } from "../../hooks/useSettings";
import { Section } from "../Section";
import { Toggle } from "../Toggle";

export function RecognitionSettings() {
  return (
    <Section title="Reading scans">
      <Toggle label="Read text in new scans" {...useSetting("readScans")} />
    </Section>
  );
}
