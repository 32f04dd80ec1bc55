export const space = { xs: 4, sm: 8, md: 12, lg: 16, card: 20, gutter: 24, section: 32 } as const;

export const radius = { small: 12, field: 16, card: 24, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;

/** Tablets and browsers show a centred column of this width. */
export const COLUMN_WIDTH = 600;

export const motion = {
  pressedScale: 0.97,
  pressedOpacity: 0.8,
  disabledOpacity: 0.45,
  riseMs: 320,
  riseOpacity: 0.5,
  riseDistance: 10,
} as const;

export const SCRIM = 'rgba(20, 14, 10, 0.5)';
export const CARD_SHADOW = '0 8px 24px rgba(60, 40, 20, 0.06)';
export const FLOATING_SHADOW = '0 8px 24px rgba(20, 14, 10, 0.22)';
