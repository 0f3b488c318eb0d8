/** The eight colours a user can give a note, a list or a category. The hex value is what is stored. */
export const swatches = {
  Stone: "#B8ADA1",
  Blue: "#7BA8C9",
  Teal: "#6FB5AE",
  Green: "#8FB57F",
  Gold: "#D4B264",
  Orange: "#E0996B",
  Rose: "#D98C93",
  Violet: "#A898CF"
} as const;
