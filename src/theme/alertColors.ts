export type AlertLevel = 1 | 2 | 3 | 4 | 5;

/**
 * Japan's national alert colours. They are identical in both themes, are used
 * for nothing else, and always accompany a numeral or an icon.
 */
export const alertColors: Record<
  AlertLevel,
  { background: string; foreground: string }
> = {
  1: { background: '#FFFFFF', foreground: '#000000' },
  2: { background: '#F2E700', foreground: '#000000' },
  3: { background: '#FF2800', foreground: '#000000' },
  4: { background: '#AA00AA', foreground: '#FFFFFF' },
  5: { background: '#0C000C', foreground: '#FFFFFF' },
};
