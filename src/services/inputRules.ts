import { z } from "zod";

export function requiredText(label: string, maxLength: number) {
  return optionalText(label, maxLength).min(1, `Enter a ${label}.`);
}

export function optionalText(label: string, maxLength: number) {
  return z.string().trim().max(maxLength, `Keep the ${label} to ${maxLength.toLocaleString()} characters.`);
}

export const dayRule = z.iso.date("Choose a date.");

export const timeRule = z.iso.time({ precision: -1, error: "Choose a time." });
