import { swatches } from "./swatches";

export type Accent = keyof typeof accents;
export type Scheme = "light" | "dark";
export type Colors = ReturnType<typeof colorsFor>;

const navy = "#152038";

export const accents = {
  blue: { name: "Blue", fill: swatches.Blue, light: ["#B4C9DC", "#255476"], dark: ["#234055", "#80ADCE"] },
  green: { name: "Green", fill: swatches.Green, light: ["#C9DABF", "#2F5523"], dark: ["#2B4230", "#9FC590"] },
  gold: { name: "Gold", fill: swatches.Gold, light: ["#E9D9AE", "#694C03"], dark: ["#453B22", "#D4B264"] },
  rose: { name: "Rose", fill: swatches.Rose, light: ["#EBCDCF", "#7A3540"], dark: ["#4B2E3C", "#E5A0A6"] },
  violet: { name: "Violet", fill: swatches.Violet, light: ["#D6CEE8", "#50407F"], dark: ["#39345F", "#BBADDE"] }
} as const;

const roles = {
  light: {
    page: "#F3EEE6",
    card: "#FBF8F3",
    field: "#E6E0D8",
    hairline: "#D9D2C9",
    text: navy,
    muted: "#425266",
    outline: "#656C74",
    gold: "#694C03",
    rose: "#803B3D",
    roseTint: "#E8D4D4",
    amberFill: "#B87A00",
    redFill: "#B3403F",
    scrim: "rgba(21, 32, 56, 0.45)"
  },
  dark: {
    page: navy,
    card: "#212D46",
    field: "#2B3851",
    hairline: "#3A4762",
    text: "#E6E0D8",
    muted: "#B8ADA1",
    outline: "#8E959E",
    gold: "#C6A35D",
    rose: "#E19291",
    roseTint: "#492828",
    amberFill: "#E5AC3A",
    redFill: "#E57B78",
    scrim: "rgba(4, 8, 18, 0.65)"
  }
};

export function colorsFor(scheme: Scheme, accent: Accent) {
  const [accentTint, accentText] = accents[accent][scheme];
  return { scheme, ...roles[scheme], accentFill: accents[accent].fill, onFill: navy, accentTint, accentText };
}

/** A card's background in a user's colour, pale enough for both text and muted text. */
export function tintOf(swatch: string, colors: Colors) {
  const channels = [1, 3, 5].map((at) => {
    const channel = (hex: string) => parseInt(hex.slice(at, at + 2), 16);
    // Mixing with the dark theme's navy would turn warm colours grey, so they are only darkened.
    const tint =
      colors.scheme === "dark" ? channel(swatch) * 0.45 - 20 : channel(swatch) * 0.34 + channel(colors.card) * 0.66;
    return Math.max(0, Math.round(tint));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}
