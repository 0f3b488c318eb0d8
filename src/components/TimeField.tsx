import { useState } from "react";
import { View } from "react-native";

import { themedStyles } from "../hooks/useColors";
import { timeLabel, usesTwelveHours } from "../services/dateLabels";
import { radius } from "../theme/metrics";
import { Button, IconButton } from "./Button";
import { Choice } from "./Choice";
import { PickerField } from "./Field";
import { Labelled, type LabelProps } from "./Labelled";
import { Inline } from "./Layout";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  value: string | null;
  onChange(time: string): unknown;
  /** Offers "No time". */
  onClear?(): unknown;
};

type GridProps = {
  label: string;
  numbers: number[];
  value: number;
  format(value: number): string;
  onChange(value: number): void;
};

const DAY_MINUTES = 24 * 60;
const HALVES = [
  { value: 0, label: "AM" },
  { value: 12, label: "PM" }
];

export function TimeField({ value, onChange, onClear, ...labels }: Props & LabelProps) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <PickerField
        {...labels}
        icon="time-outline"
        text={value ? timeLabel(value) : "No time"}
        onPress={() => setOpen(true)}
      />
      {open && <TimeSheet title={labels.label} {...{ value, onChange, onClear }} onClose={() => setOpen(false)} />}
    </View>
  );
}

export function TimeSheet({ title, value, onChange, onClear, onClose }: Props & { title: string; onClose(): void }) {
  const styles = useStyles();
  const [time, setTime] = useState(value ?? "09:00");
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  const twelveHours = usesTwelveHours();
  const firstHour = twelveHours && hour >= 12 ? 12 : 0;

  function set(hours: number, minutes: number) {
    const total = (hours * 60 + minutes + DAY_MINUTES) % DAY_MINUTES;
    setTime(`${twoDigits(Math.floor(total / 60))}:${twoDigits(total % 60)}`);
  }

  function choose(chosen: string | null) {
    onClose();
    return chosen ? onChange(chosen) : onClear?.();
  }

  return (
    <Sheet title={title} onClose={onClose} action={<Button label="Set time" onPress={() => choose(time)} />}>
      <Inline>
        <IconButton
          label="One minute earlier"
          icon="remove-circle-outline"
          tone="gold"
          onPress={() => set(hour, minute - 1)}
        />
        <Text variant="title" aria-live="polite" style={styles.time}>
          {timeLabel(time)}
        </Text>
        <IconButton
          label="One minute later"
          icon="add-circle-outline"
          tone="gold"
          onPress={() => set(hour, minute + 1)}
        />
      </Inline>
      {twelveHours && (
        <Choice
          label="Half of the day"
          hideLabel
          options={HALVES}
          value={firstHour}
          onChange={(half) => set((hour % 12) + half, minute)}
        />
      )}
      <NumberGrid
        label="Hour"
        numbers={Array.from({ length: twelveHours ? 12 : 24 }, (_, index) => firstHour + index)}
        value={hour}
        format={twelveHours ? (hours) => String(hours % 12 || 12) : twoDigits}
        onChange={(hours) => set(hours, minute)}
      />
      <NumberGrid
        label="Minute"
        numbers={Array.from({ length: 12 }, (_, index) => index * 5)}
        value={minute}
        format={(minutes) => `:${twoDigits(minutes)}`}
        onChange={(minutes) => set(hour, minutes)}
      />
      {onClear && <Button label="No time" variant="secondary" onPress={() => choose(null)} />}
    </Sheet>
  );
}

function NumberGrid({ label, numbers, value, format, onChange }: GridProps) {
  const styles = useStyles();
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map((number) => (
          <Touchable
            key={number}
            role="radio"
            aria-checked={number === value}
            onPress={() => onChange(number)}
            style={[styles.cell, number === value && styles.selected]}
          >
            <Text tone={number === value ? "onFill" : "text"} maxFontSizeMultiplier={1.4}>
              {format(number)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
}

function twoDigits(value: number) {
  return String(value).padStart(2, "0");
}

const useStyles = themedStyles((colors) => ({
  time: { flex: 1, textAlign: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "16.66%", alignItems: "center", justifyContent: "center", borderRadius: radius.md },
  selected: { backgroundColor: colors.accentFill }
}));
