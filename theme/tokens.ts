export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const DURATION_MS = { fast: 200, normal: 300 } as const;
export const TOAST_DURATION_MS = 4000;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
