import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { NoteEditing } from "../../hooks/notes/useNoteEditor";
import { locator } from "../../platform/location";
import { locate } from "../../services/notes/locating";
import { positionLabels } from "../../services/notes/noteLabels";
import { Button } from "../Button";
import { Card } from "../Card";
import { Field } from "../Field";
import { ErrorText } from "../Labelled";
import { Inline, Stack } from "../Layout";
import { PermissionNotice } from "../PermissionNotice";
import { Text } from "../Text";

export function PlaceFields({ editor }: { editor: NoteEditing }) {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<"idle" | "locating" | "denied" | "unavailable">("idle");
  const { position } = editor.values;

  async function findPosition() {
    setPhase("locating");
    const found = await locate(locator).catch(() => "unavailable" as const);
    // A fix that arrives after the note was closed would save its old text over any newer edit.
    if (typeof found !== "string" && navigation.isFocused()) editor.change({ position: found });
    setPhase(typeof found === "string" ? found : "idle");
  }

  return (
    <Card>
      <Field label="Place" placeholder="Car park, level 2" {...editor.field("placeLabel")} />
      {position && (
        <Inline wrap spread>
          {Object.entries(positionLabels(position)).map(([label, value]) => (
            <Stack key={label} gap="xs">
              <Text variant="label" tone="muted">
                {label}
              </Text>
              <Text selectable variant="small">
                {value}
              </Text>
            </Stack>
          ))}
        </Inline>
      )}
      <Button
        label={phase === "locating" ? "Finding your location…" : "Use current location"}
        icon="locate-outline"
        variant="secondary"
        busy={phase === "locating"}
        onPress={findPosition}
      />
      {position && (
        <Button label="Remove coordinates" variant="plain" onPress={() => editor.change({ position: null })} />
      )}
      {phase === "unavailable" && (
        <ErrorText>
          {
            "Your location couldn't be found. Check that location is switched on, or save with just the name of the place."
          }
        </ErrorText>
      )}
      {phase === "denied" && (
        <PermissionNotice
          title="Location is off for this app"
          message="Allow it in settings to fill in coordinates, or save with just the name of the place."
        />
      )}
    </Card>
  );
}
