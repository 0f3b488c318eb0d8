import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../theme/metrics";
import { IconButton } from "./Button";
import { ColorDot } from "./Chip";
import type { Option } from "./Choice";
import { PickerField } from "./Field";
import { Icon, type IconName } from "./Icon";
import type { LabelProps } from "./Labelled";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type MenuItem = {
  label: string;
  icon?: IconName;
  color?: string;
  selected?: boolean;
  destructive?: boolean;
  onPress(): unknown;
};

type MenuProps = { title: string; items: (MenuItem | false | null | undefined)[] };

/** A sheet of actions. Choosing one closes it. */
export function Menu({ title, items, onClose }: MenuProps & { onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(
          (item, index) =>
            item && (
              <MenuLine
                key={index}
                {...item}
                onPress={() => {
                  onClose();
                  return item.onPress();
                }}
              />
            )
        )}
      </View>
    </Sheet>
  );
}

export function MenuButton({
  label,
  icon = "ellipsis-horizontal",
  ...menu
}: MenuProps & { label: string; icon?: IconName }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={icon} onPress={() => setOpen(true)} />
      {open && <Menu {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}

type SelectProps<Value> = LabelProps & {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): unknown;
  icon?: IconName;
  /** Follows the options, such as "New folder". */
  extra?: MenuItem;
};

/** One of many, chosen from a sheet. */
export function Select<Value>({ options, value, onChange, extra, ...field }: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const items = options.map((option) => ({
    ...option,
    selected: option.value === value,
    onPress: () => onChange(option.value)
  }));
  return (
    <View>
      <PickerField
        {...field}
        text={items.find((item) => item.selected)?.label ?? "Choose"}
        onPress={() => setOpen(true)}
      />
      {open && <Menu title={field.label} items={[...items, extra]} onClose={() => setOpen(false)} />}
    </View>
  );
}

export function MenuLine({ label, icon, color, selected, destructive, onPress }: MenuItem) {
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      onPress={onPress}
      style={styles.line}
    >
      {color ? (
        <ColorDot color={color} size={18} />
      ) : (
        icon && <Icon name={icon} tone={destructive ? "rose" : "accentText"} />
      )}
      <Text tone={destructive ? "rose" : "text"} style={styles.label}>
        {label}
      </Text>
      {selected && <Icon name="checkmark" tone="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: space.md, paddingHorizontal: space.xs },
  label: { flex: 1 }
});
