export const RADIUS = 8;
/** The screen's padding, and the gap between its panels. */
export const GUTTER = 12;
export const PANEL_INSET = 14;
export const TOUCH_TARGET = 48;
