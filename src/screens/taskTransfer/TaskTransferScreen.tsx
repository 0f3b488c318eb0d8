import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "../../components/Button";
import { Page } from "../../components/Page";
import { ProgressBar } from "../../components/ProgressBar";
import { Section } from "../../components/Section";
import { ImportPreview } from "../../components/taskTransfer/ImportPreview";
import { LastImportCard } from "../../components/taskTransfer/LastImportCard";
import { SourceHelpSheet } from "../../components/taskTransfer/SourceHelpSheet";
import { Text } from "../../components/Text";
import { useTaskTransfer } from "../../hooks/taskTransfer/useTaskTransfer";
import { countOf } from "../../services/text";

const EXPORTS = [
  { format: "ics", label: "Export as iCalendar", icon: "calendar-outline" },
  { format: "csv", label: "Export as CSV", icon: "grid-outline" }
] as const;

export function TaskTransferScreen() {
  const navigation = useNavigation();
  const { job, plan, refusal, progress, chooseFiles, importPlan, exportAs, dropPlan } = useTaskTransfer();
  const [showsHelp, setShowsHelp] = useState(false);

  if (plan) {
    const count = plan.fresh.length;
    const footer =
      job === "importing" ? (
        <>
          <Text variant="label">Importing {countOf(count, "task")}…</Text>
          <ProgressBar label="Importing" fraction={progress} />
        </>
      ) : (
        <>
          {count > 0 && <Button label={`Import ${countOf(count, "task")}`} onPress={() => importPlan(plan)} />}
          <Button
            label={count > 0 ? "Cancel" : "Done"}
            variant={count > 0 ? "plain" : "secondary"}
            onPress={dropPlan}
          />
        </>
      );
    return (
      <Page key="preview" title="Import preview" footer={footer}>
        <ImportPreview plan={plan} />
      </Page>
    );
  }

  return (
    <Page title="Import and export">
      <LastImportCard onShowTasks={() => navigation.navigate("Tabs", { screen: "Tasks" }, { pop: true })} />
      <Section title="Bring tasks in">
        <Text>
          From Todoist, TickTick, Google Tasks, an iCalendar file or todo.txt. You’ll see what is coming in before
          anything changes.
        </Text>
        {refusal && (
          <Text role="alert" variant="small" tone="rose">
            {refusal}
          </Text>
        )}
        <Button
          label={job === "reading" ? "Reading…" : "Choose files"}
          icon="download-outline"
          busy={job === "reading"}
          disabled={job !== null}
          onPress={chooseFiles}
        />
        <Button label="How to get the file" variant="plain" onPress={() => setShowsHelp(true)} />
      </Section>
      <Section title="Take tasks out">
        <Text>Every task, open and done. iCalendar suits other to-do apps, and CSV suits spreadsheets.</Text>
        {EXPORTS.map(({ format, ...look }) => (
          <Button
            key={format}
            {...look}
            variant="secondary"
            busy={job === format}
            disabled={job !== null}
            onPress={() => exportAs(format)}
          />
        ))}
      </Section>
      {showsHelp && <SourceHelpSheet onClose={() => setShowsHelp(false)} />}
    </Page>
  );
}
