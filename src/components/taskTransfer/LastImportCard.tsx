import { confirm, showNotice } from "../../hooks/feedback";
import { useToday } from "../../hooks/useClock";
import { useCore } from "../../hooks/useCore";
import { useQuery } from "../../hooks/useQuery";
import { dayLabel } from "../../services/dateLabels";
import { dayOf } from "../../services/dates";
import { readLastImport, undoImport } from "../../services/taskTransfer/lastImport";
import { countOf, joinCaption } from "../../services/text";
import { Button } from "../Button";
import { Inline, Stack } from "../Layout";
import { Loaded } from "../Loaded";
import { IconTile } from "../Row";
import { Section } from "../Section";
import { Text } from "../Text";

export function LastImportCard({ onShowTasks }: { onShowTasks(): void }) {
  const core = useCore();
  const today = useToday();
  const query = useQuery(readLastImport);

  async function undo(count: number) {
    const sure = await confirm({
      title: "Undo this import?",
      message: `This removes the ${countOf(count, "task")} it added, with any changes made since. Your other tasks stay.`,
      action: "Remove",
      destructive: true
    });
    if (!sure) return;
    await undoImport(core);
    showNotice("Import undone");
  }

  return (
    <Loaded query={query}>
      {(last) =>
        last && (
          <Section title="Last import">
            <Inline gap="md">
              <IconTile icon="checkmark-done-outline" />
              <Stack grow gap="xs">
                <Text variant="heading">{countOf(last.count, "task")} came in</Text>
                <Text variant="caption">{joinCaption(dayLabel(dayOf(new Date(last.at)), today), ...last.formats)}</Text>
              </Stack>
            </Inline>
            <Inline wrap>
              <Button label="See tasks" variant="secondary" onPress={onShowTasks} />
              <Button label="Undo import" variant="plain" onPress={() => undo(last.count)} />
            </Inline>
          </Section>
        )
      }
    </Loaded>
  );
}
