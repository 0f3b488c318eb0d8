import { useState } from "react";
import { View } from "react-native";

import { useToday } from "../hooks/useClock";
import { dayLabel } from "../services/dateLabels";
import { monthOf, shiftDay } from "../services/dates";
import { Chip, ChipRow } from "./Chip";
import { PickerField } from "./Field";
import type { LabelProps } from "./Labelled";
import { MonthGrid } from "./MonthGrid";
import { MonthSwitcher } from "./MonthSwitcher";
import { Sheet } from "./Sheet";

type Props = {
  value: string | null;
  onChange(day: string): unknown;
  /** Offers "No date". */
  onClear?(): unknown;
  /** Which way the shortcuts point: deadlines lie ahead, expenses behind. */
  looking?: "ahead" | "back";
};

const SHORTCUTS = {
  ahead: { Today: 0, Tomorrow: 1, "In a week": 7 },
  back: { Today: 0, Yesterday: -1 }
};

export function DateField({ value, onChange, onClear, looking, ...labels }: Props & LabelProps) {
  const [open, setOpen] = useState(false);
  const today = useToday();
  return (
    <View>
      <PickerField
        {...labels}
        icon="calendar-outline"
        text={value ? dayLabel(value, today) : "No date"}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DateSheet title={labels.label} {...{ value, onChange, onClear, looking }} onClose={() => setOpen(false)} />
      )}
    </View>
  );
}

export function DateSheet({
  title,
  value,
  onChange,
  onClear,
  looking = "ahead",
  onClose
}: Props & { title: string; onClose(): void }) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? today));

  function choose(day: string | null) {
    onClose();
    return day ? onChange(day) : onClear?.();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipRow>
        {Object.entries(SHORTCUTS[looking]).map(([label, days]) => (
          <Chip key={label} label={label} onPress={() => choose(shiftDay(today, days))} />
        ))}
        {onClear && <Chip label="No date" onPress={() => choose(null)} />}
      </ChipRow>
      <MonthSwitcher month={month} onChange={setMonth} byYear />
      <MonthGrid month={month} selected={value} onSelect={choose} />
    </Sheet>
  );
}
