import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { space } from "../theme/metrics";
import { Card } from "./Card";
import { Inline, Stack } from "./Layout";
import { Text } from "./Text";

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Inline spread style={styles.title}>
      <Text role="heading" aria-level={2} variant="eyebrow" style={styles.words}>
        {title}
      </Text>
      {typeof trailing === "string" ? <Text variant="caption">{trailing}</Text> : trailing}
    </Inline>
  );
}

/** A titled card of related controls. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack gap="sm">
      <SectionTitle title={title} />
      <Card>{children}</Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.sm, paddingHorizontal: space.xs },
  words: { flexShrink: 1 }
});
