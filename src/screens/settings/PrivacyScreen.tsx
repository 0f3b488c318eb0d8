import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";

const TOPICS = {
  "On this device only":
    "Your tasks, notes, scans, money and diary are stored on this device. There is no account and no server, and the app collects nothing. Text in scans is read on the device too.",
  "Your backup is the only other copy":
    "The app is left out of iCloud and Google backups, and of phone-to-phone transfers. If the phone is lost or the app is removed, only a backup that you made can bring things back. A backup has no password.",
  "What leaves": "Only what you share or export yourself. This version shows no ads and makes no network requests.",
  Permissions:
    "The camera, microphone, location and notifications are asked for when you first use them, and the app works without them.",
  Deleting:
    "What you delete is erased from the app's database and files. Deleted tasks wait 30 days first, so that you can bring them back."
};

export function PrivacyScreen() {
  return (
    <Page title="Privacy">
      {Object.entries(TOPICS).map(([title, words]) => (
        <Section key={title} title={title}>
          <Text>{words}</Text>
        </Section>
      ))}
    </Page>
  );
}
