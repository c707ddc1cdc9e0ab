export { ALERT_SYMBOLS } from './alertSymbols';
export { COLORS, type Colors } from './colors';
export { FONT_SIZES, MAX_CONTENT_WIDTH, RADII, SPACING, TOUCH_TARGETS } from './scales';
