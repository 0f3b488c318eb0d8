import type { Ref } from "react";
import { View, type TextInput, type TextInputProps } from "react-native";

import { themedStyles, useColors } from "../hooks/useColors";
import { fonts, radius, space } from "../theme/metrics";
import { IconButton } from "./Button";
import { Icon, type IconName } from "./Icon";
import { KeyboardInput } from "./keyboard";
import { Labelled, type LabelProps } from "./Labelled";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type InputProps = Omit<TextInputProps, "onChange" | "value"> & {
  value: string;
  onChange(text: string): void;
  ref?: Ref<TextInput>;
};

export function Field({ label, hideLabel, hint, error, style, ...props }: InputProps & LabelProps) {
  const styles = useStyles();
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Input
        aria-label={label}
        {...props}
        style={[styles.box, props.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
      />
    </Labelled>
  );
}

export function SearchField({ label, ...props }: InputProps & { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.search}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        {...props}
        style={[styles.box, styles.searchBox]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" size={18} tone="muted" />
      </View>
      {props.value !== "" && (
        <IconButton
          label="Clear search"
          icon="close"
          tone="muted"
          onPress={() => props.onChange("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

/** Looks like a field and opens a picker. */
export function PickerField({
  text,
  icon,
  onPress,
  ...labels
}: LabelProps & { text: string; icon?: IconName; onPress(): unknown }) {
  const styles = useStyles();
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, styles.picker, Boolean(labels.error) && styles.invalid]}
      >
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <Text numberOfLines={2} style={styles.pickerText}>
          {text}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
    </Labelled>
  );
}

function Input({ onChange, style, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <KeyboardInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={colors.scheme}
      {...props}
      onChangeText={onChange}
      style={[styles.text, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  text: { fontFamily: fonts.sans, fontSize: 16, color: colors.text, outlineColor: colors.accentText },
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.md - 1,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  invalid: { borderColor: colors.rose },
  search: { justifyContent: "center" },
  searchBox: { paddingStart: 40, paddingEnd: 44, borderRadius: radius.pill },
  searchIcon: { position: "absolute", start: 14, pointerEvents: "none" },
  clear: { position: "absolute", end: 2 },
  picker: { flexDirection: "row", alignItems: "center", gap: space.sm },
  pickerText: { flex: 1 }
}));
