export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

/** Minimum sizes. Containers of text never have a fixed height. */
export const sizes = { touchTarget: 48, button: 52, row: 56 } as const;
