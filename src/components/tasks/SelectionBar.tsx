import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { space } from "../../theme/metrics";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { ChangeSheet, type ChangeKind } from "./ChangeSheet";

export function SelectionBar({ ids, onDone }: { ids: string[]; onDone(): void }) {
  const actions = useTaskActions();
  const [changing, setChanging] = useState<ChangeKind | null>(null);

  const finishing = (action: (ids: string[]) => Promise<unknown>) => () => {
    onDone();
    return action(ids);
  };
  const tool = (label: string, icon: IconName, onPress: () => unknown) => (
    <Touchable disabled={ids.length === 0} onPress={onPress} style={styles.tool}>
      <Icon name={icon} tone={icon === "trash-outline" ? "rose" : "accentText"} />
      <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.bar}>
      {tool("Complete", "checkmark-circle-outline", finishing(actions.complete))}
      {tool("Date", "calendar-outline", () => setChanging("date"))}
      {tool("List", "albums-outline", () => setChanging("list"))}
      {tool("Priority", "flag-outline", () => setChanging("priority"))}
      {tool("Delete", "trash-outline", finishing(actions.remove))}
      {changing && <ChangeSheet kind={changing} ids={ids} onChosen={onDone} onClose={() => setChanging(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", marginHorizontal: -space.md, marginVertical: -space.xs },
  tool: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 }
});
