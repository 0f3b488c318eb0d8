import { asksForExactAlarms, openExactAlarmSettings } from "../../platform/exactAlarms";
import { Row } from "../Row";

export function ExactAlarmsRow() {
  if (!asksForExactAlarms) return null;
  return (
    <Row
      icon="alarm-outline"
      title="Ring on the minute"
      caption="Allow exact alarms, or Android may ring up to an hour late"
      onPress={openExactAlarmSettings}
    />
  );
}
