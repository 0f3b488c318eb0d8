import { StyleSheet } from "react-native";

import { space } from "../theme/metrics";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Stack } from "./Layout";
import { IconTile } from "./Row";
import { Text } from "./Text";

type Props = { icon: IconName; title: string; message?: string; action?: { label: string; onPress(): unknown } };

export function EmptyState({ icon, title, message, action }: Props) {
  return (
    <Stack style={styles.frame}>
      <IconTile icon={icon} size={64} />
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      {message && (
        <Text variant="small" tone="muted" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { maxWidth: 320, textAlign: "center" }
});
