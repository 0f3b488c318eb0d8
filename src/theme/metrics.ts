export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const fonts = {
  serif: "SourceSerif4_600SemiBold",
  sans: "Inter_400Regular",
  sansBold: "Inter_600SemiBold"
} as const;

export const shadow = {
  card: "0 1px 4px rgba(21, 32, 56, 0.08)",
  floating: "0 6px 14px rgba(21, 32, 56, 0.24)"
} as const;

export const MIN_TARGET = 44;

/** Pages and sheets stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

/** Room at the end of a page, so that its last row can scroll clear of the floating "+". */
export const END_CLEARANCE = 104;
