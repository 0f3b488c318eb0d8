import type { PropsWithChildren } from "react";

import { Stack } from "./Layout";
import { Text } from "./Text";

export type LabelProps = { label: string; hideLabel?: boolean; hint?: string; error?: string };

/** The frame of every form control: its label above, its error or hint below. */
export function Labelled({ label, hideLabel, hint, error, children }: PropsWithChildren<LabelProps>) {
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? <ErrorText>{error}</ErrorText> : hint ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

export function ErrorText({ children }: PropsWithChildren) {
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="rose">
      {children}
    </Text>
  );
}
