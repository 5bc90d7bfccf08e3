export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 56,
  floatingButton: 56,
  /** Bottom padding that lets a list's last row scroll clear of the floating button. */
  floatingButtonClearance: 88,
} as const;

export const shadows = {
  raised: '0 1px 4px rgba(0, 0, 0, 0.16)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.22)',
} as const;

/** In milliseconds. Reanimated skips these animations when the system asks for reduced motion. */
export const durations = { press: 90, exit: 140, enter: 220 } as const;
