export const shadows = {
  card: {
    boxShadow:
      '0 1px 2px rgba(15, 23, 42, 0.06), 0 2px 8px rgba(15, 23, 42, 0.05)',
  },
  raised: { boxShadow: '0 2px 20px rgba(15, 23, 42, 0.16)' },
} as const;
