import { useNotificationsOff } from "../hooks/useReminderPermission";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { showSystemSettings } from "./PermissionNotice";
import { Text } from "./Text";

/** Goes under a reminder that is switched on. Draws nothing while notifications are allowed. */
export function NotificationsOff() {
  if (!useNotificationsOff()) return null;
  return (
    <Inline wrap>
      <Icon name="notifications-off-outline" size={18} tone="rose" />
      <Text variant="label" tone="rose">
        Notifications off
      </Text>
      <Button label="Open settings" variant="plain" onPress={showSystemSettings} />
    </Inline>
  );
}
