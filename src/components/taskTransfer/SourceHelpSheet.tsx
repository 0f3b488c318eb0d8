import { Stack } from "../Layout";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

const SOURCES = {
  Todoist:
    "On the website, open Settings, then Backups, and download the latest zip. For one project, choose Export as CSV from its menu.",
  TickTick: "On the website, open Settings, then Account, and choose Generate Backup.",
  "Google Tasks": "At takeout.google.com, tick only Tasks and download the zip.",
  "Nextcloud, Thunderbird and other calendars": "Export the task list as an iCalendar (.ics) file.",
  "todo.txt": "Choose todo.txt, and done.txt with it to bring finished tasks too."
};

export function SourceHelpSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title="Getting the file" onClose={onClose}>
      {Object.entries(SOURCES).map(([name, steps]) => (
        <Stack key={name} gap="xs">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {steps}
          </Text>
        </Stack>
      ))}
    </Sheet>
  );
}
