export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 20, pill: 24 } as const;

export const layout = {
  touchTarget: 44,
  field: 48,
  readingColumn: 700,
  narrowColumn: 400,
  /** From this width there is a left rail, and the Inbox shows list and thread side by side. */
  wide: 1024,
} as const;

export const motion = { quick: 200, calm: 300 } as const;
