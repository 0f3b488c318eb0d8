import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { useSetting } from "../../hooks/useSettings";
import { countPagesToRead, retryAllFailed } from "../../services/recognition/jobs";
import { countOf } from "../../services/text";
import { Button } from "../Button";
import { Section } from "../Section";
import { Text } from "../Text";
import { Toggle } from "../Toggle";

export function RecognitionSettings() {
  const core = useCore();
  const setting = useSetting("readScans");
  const { waiting = 0, failed = 0 } = useQuery(countPagesToRead, setting.value).data ?? {};
  return (
    <Section title="Reading scans">
      <Toggle
        label="Read text in scans"
        hint="Makes scans searchable, all on this device. ID cards are read only when you ask."
        {...setting}
      />
      {waiting > 0 && <Text variant="caption">{countOf(waiting, "page")} left to read.</Text>}
      {failed > 0 && (
        <>
          <Text variant="small">{`${countOf(failed, "page")} couldn't be read.`}</Text>
          <Button variant="secondary" icon="refresh-outline" label="Try again" onPress={() => retryAllFailed(core)} />
        </>
      )}
    </Section>
  );
}
