export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const RADIUS = {control: 8, card: 10, pill: 999} as const;
export const MIN_TARGET_SIZE = 44;
/** The width at which text and forms stop growing in landscape. */
export const MAX_CONTENT_WIDTH = 720;
