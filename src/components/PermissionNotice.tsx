import { confirm } from "../hooks/feedback";
import { themedStyles } from "../hooks/useColors";
import { openSystemSettings } from "../platform/systemSettings";
import { radius, space } from "../theme/metrics";
import { Button } from "./Button";
import { Stack } from "./Layout";
import { Text } from "./Text";

/** Explains a denied permission and leads to where it can be allowed. */
export function PermissionNotice({ title, message }: { title: string; message: string }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.notice}>
      <Text variant="heading">{title}</Text>
      <Text variant="small" tone="muted">
        {message}
      </Text>
      <Button label="Open settings" icon="settings-outline" onPress={showSystemSettings} />
    </Stack>
  );
}

export async function showSystemSettings() {
  if (await openSystemSettings()) return;
  await confirm({
    title: "Allow it in your browser",
    message: "Choose the icon to the left of the address, then allow the permission for this site.",
    action: "OK",
    cancel: null
  });
}

const useStyles = themedStyles((colors) => ({
  notice: { padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.field }
}));
