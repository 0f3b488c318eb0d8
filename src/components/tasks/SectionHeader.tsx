import { StyleSheet, View } from "react-native";

import { SECTION_TITLES } from "../../services/tasks/labels";
import type { TaskSection } from "../../services/tasks/sections";
import { space } from "../../theme/metrics";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

type Props = { section: TaskSection; onToggle(): void; action?: { label: string; onPress(): unknown } };

export function SectionHeader({ section: { key, count, collapsed }, onToggle, action }: Props) {
  const title = SECTION_TITLES[key];
  const words = (
    <Text variant="eyebrow" tone={key === "overdue" ? "rose" : "gold"}>
      {title}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View role="heading" aria-level={2} style={styles.heading}>
        {count === null ? (
          words
        ) : (
          <Touchable
            aria-label={`${title}, ${count}`}
            aria-expanded={!collapsed}
            onPress={onToggle}
            style={styles.toggle}
          >
            {words}
            <Text variant="caption">{count.toLocaleString()}</Text>
            <Icon name={collapsed ? "chevron-forward" : "chevron-down"} size={14} tone="muted" />
          </Touchable>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", marginVertical: -space.xs, paddingHorizontal: space.xs },
  heading: { flexGrow: 1, minHeight: 44, justifyContent: "center" },
  toggle: { flexDirection: "row", alignItems: "center", gap: space.sm },
  action: { justifyContent: "center" }
});
