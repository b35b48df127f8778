export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 12, button: 16, card: 20, banner: 24, sheet: 28, pill: 999 } as const;

export const MINIMUM_TOUCH_TARGET = 44;
