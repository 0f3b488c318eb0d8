import { useState } from "react";

import { Field } from "../Field";

type Props = { label: string; value: number | null; max: number; onChange(value: number | null): void };

/** A whole number from 1 to `max`. While the text is anything else, the value is null and the field says why. */
export function CountField({ label, value, max, onChange }: Props) {
  const [text, setText] = useState(String(value ?? ""));
  return (
    <Field
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      error={value === null ? `Enter a number from 1 to ${max.toLocaleString()}.` : undefined}
      onChange={(typed) => {
        const count = /^\s*\d+\s*$/.test(typed) ? Number(typed) : 0;
        setText(typed);
        onChange(count >= 1 && count <= max ? count : null);
      }}
    />
  );
}
