import { Fragment } from "react";
import { StyleSheet, Text as Span, View } from "react-native";

import { useTicked } from "../../hooks/tasks/ticks";
import { useColors } from "../../hooks/useColors";
import { dayLabel, timeLabel } from "../../services/dateLabels";
import { dayOf } from "../../services/dates";
import { deadlineLabel, PRIORITY_NAMES } from "../../services/tasks/labels";
import type { ListedTask } from "../../services/tasks/listedTasks";
import { countOf } from "../../services/text";
import { Icon, type IconName } from "../Icon";
import { Text, type Tone } from "../Text";

export type Fact = { text?: string; spoken?: string; icon?: IconName; tone?: Tone; color?: string };

export type FactContext = {
  today: string;
  overdue: boolean;
  notificationsOff: boolean;
  /** The day that the rows around this one share, which need not be said again. */
  knownDay?: string;
  /** True when the rows around this one share its list. */
  knownList?: boolean;
};

/** A task's title over the start of its notes and a dot-separated caption. */
export function TaskWords({ task, facts }: { task: ListedTask; facts: Fact[] }) {
  const ticked = useTicked(task);
  const colors = useColors();
  const excerpt = task.excerpt.split("\n", 1)[0];
  return (
    <View style={styles.words}>
      <Text variant="heading" tone={ticked ? "muted" : "text"} numberOfLines={3} style={ticked && styles.struck}>
        {task.title}
      </Text>
      {excerpt ? (
        <Text variant="caption" numberOfLines={1}>
          {excerpt}
        </Text>
      ) : null}
      {facts.length > 0 && (
        <Text variant="caption">
          {facts.map(({ text, icon, tone = "muted", color }, index) => (
            <Fragment key={index}>
              {index > 0 && (text ? "\u00a0· " : "\u00a0\u00a0")}
              {icon && <Icon name={icon} size={color ? 10 : 13} tone={tone} color={color} />}
              {icon && text && "\u00a0"}
              {tone === "muted" ? text : <Span style={{ color: colors[tone] }}>{text}</Span>}
            </Fragment>
          ))}
        </Text>
      )}
    </View>
  );
}

export function factsOf(task: ListedTask, { today, overdue, notificationsOff, knownDay, knownList }: FactContext) {
  const { status, dueDate, dueTime, completedAt, priority, list, subtasks, subtasksDone, attachments } = task;
  const open = status === "open";
  const deadline = dueDate === knownDay ? dueTime && timeLabel(dueTime) : deadlineLabel(task, today);
  const reminds = open && task.reminder === 1;
  const tone = overdue ? "rose" : "muted";
  const facts: (Fact | false | null | "")[] = [
    open && deadline && { text: deadline, spoken: overdue ? `overdue since ${deadline}` : deadline, tone },
    completedAt !== null && { icon: "checkmark", text: dayLabel(dayOf(new Date(completedAt)), today) },
    open && task.repeats === 1 && { icon: "repeat", spoken: "repeats", tone },
    reminds && !notificationsOff && { icon: "notifications-outline", spoken: "has a reminder" },
    reminds && notificationsOff && { icon: "notifications-off-outline", text: "Notifications off", tone: "rose" },
    open &&
      priority !== "low" && {
        icon: "flag",
        text: PRIORITY_NAMES[priority],
        spoken: `${PRIORITY_NAMES[priority]} priority`,
        tone: priority === "high" ? "rose" : "gold"
      },
    task.parentTitle !== null && {
      icon: "return-down-forward-outline",
      text: shorten(task.parentTitle),
      spoken: `part of ${task.parentTitle}`
    },
    subtasks > 0 && {
      icon: "list-outline",
      text: `${subtasksDone}/${subtasks}`,
      spoken: `${subtasksDone} of ${countOf(subtasks, "subtask")} done`
    },
    attachments > 0 && { icon: "attach", text: String(attachments), spoken: countOf(attachments, "attachment") },
    list && !knownList && { icon: "ellipse", color: list.color, text: list.name },
    ...task.tags.map((tag) => ({ text: `@${tag}` }))
  ];
  return facts.filter((fact): fact is Fact => Boolean(fact));
}

export function spokenLabel(task: ListedTask, facts: Fact[]) {
  return [task.title, ...facts.map(({ spoken, text }) => spoken ?? text)].join(", ");
}

function shorten(title: string) {
  const characters = Array.from(title);
  return characters.length > 40 ? `${characters.slice(0, 39).join("")}…` : title;
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  struck: { textDecorationLine: "line-through" }
});
