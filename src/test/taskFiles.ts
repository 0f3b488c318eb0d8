// Small exports in other apps' formats.
import { sourceOf } from "../services/storage/bytes";

export const TODOIST = `TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE,DEADLINE,REMINDER_TYPE,REMINDER_OFFSET
meta,view_style=list,,,,,,,,,,
,,,,,,,,,,,
task,Pay the rent @bills,"Café account, not the other",1,1,,every 1st at 9am,en,America/Denver,,,
note,"Ask about
the deposit",,,,,,,,,,
reminder,Pay the rent,,,,,,,,,relative,30
task,Find the lease,,4,2,,Dec 20,en,America/Denver,,,
task,Scan it,,2,3,,,en,America/Denver,2027-02-10,,
section,Garden,,,,,,,,,,
task,Water the ferns,,3,1,,every! 3 days,en,America/Denver,,,
task,Email jo@example.com,,,1,,after the thaw,en,America/Denver,,,
`;

export const TICKTICK = `"Date: 2027-01-05+0000"
"Version: 7.2"
"Status:
0 Normal
1 Completed
2 Archived"
"Folder Name","List Name","Title","Kind","Tags","Content","Is Check list","Start Date","Due Date","Reminder","Repeat","Priority","Status","Created Time","Completed Time","Order","Timezone","Is All Day","Is Floating","Column Name","taskId","parentId"
"","Trip","Print the tickets","TEXT","","","N","","","","","0","2","2026-12-01T09:00:00+0000","2026-12-03T09:00:00+0000","1","Europe/Berlin","","false","","2","1"
"","Trip","Pack","CHECKLIST","travel, soon","Hand luggage only
▫Passport
▪Charger","Y","2027-02-09T23:00:00+0000","2027-02-09T23:00:00+0000","-P0DT15H0M0S","","5","0","2026-12-01T08:00:00+0000","","2","Europe/Berlin","true","false","","1",""
"Office","Work","Stand-up","TEXT","","","N","","2027-01-11T08:30:00+0000","-PT10M,PT0S","RRULE:FREQ=WEEKLY;INTERVAL=1;BYDAY=MO","3","0","2026-12-02T08:00:00+0000","","3","Europe/Berlin","false","false","","3",""
`;

const occurrence = (id: string, status: string, start: string) => ({
  ...{ id, status, title: "Bins", task_recurrence_id: "bins" },
  scheduled_time: [{ current: true, start }]
});

export const GOOGLE_TASKS = JSON.stringify({
  kind: "tasks#taskLists",
  items: [
    {
      kind: "tasks#taskList",
      title: "My Tasks",
      recurrences: [
        {
          id: "bins",
          title: "Bins",
          schedule: {
            first_instance_date: "2027-01-04T00:00:00Z",
            interval: { weekly: {}, interval_multiplier: 2 },
            time_zone: "Europe/Berlin"
          }
        }
      ],
      items: [
        { id: "b", parent: "a", title: "Buy brushes", status: "needsAction" },
        { id: "a", title: "Paint the shed", status: "needsAction", starred: true, due: "2026-03-20T00:00:00.000Z" },
        { id: "c", title: "Old idea", status: "needsAction", deleted: true },
        { id: "d", title: "", status: "needsAction" },
        occurrence("e", "completed", "2027-01-03T23:00:00Z"),
        occurrence("f", "needsAction", "2027-01-31T23:00:00Z"),
        occurrence("g", "needsAction", "2027-01-17T23:00:00Z")
      ]
    }
  ]
});

export function calendarOf(...todos: string[]) {
  const entries = todos.map((lines) => (lines.startsWith("BEGIN") ? lines : `BEGIN:VTODO\n${lines}\nEND:VTODO`));
  return ["BEGIN:VCALENDAR", "VERSION:2.0", ...entries, "END:VCALENDAR"].join("\n").replaceAll("\n", "\r\n");
}

export function chosenFile(name: string, content: string | Uint8Array) {
  return { name, ...sourceOf(typeof content === "string" ? new TextEncoder().encode(content) : content) };
}
