import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "./Chip";
import type { IconName } from "./Icon";
import { Labelled, type LabelProps } from "./Labelled";
import { Inline } from "./Layout";

export type Option<Value> = { value: Value; label: string; icon?: IconName; color?: string };

type Props<Value> = LabelProps & { options: readonly Option<Value>[]; value: Value; onChange(value: Value): unknown };

/** One of a few, as chips. `children` follow the options, such as a chip that adds one. */
export function Choice<Value>({ options, value, onChange, children, ...labels }: PropsWithChildren<Props<Value>>) {
  return (
    <Labelled {...labels}>
      <Inline wrap role="radiogroup" aria-label={labels.label} style={styles.chips}>
        {options.map(({ value: option, ...look }) => (
          <Chip
            key={String(option)}
            {...look}
            role="radio"
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
        {children}
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
