export { ALERT_SYMBOLS } from './alertSymbols';
export { COLORS, type Colors } from './colors';
export {
  FONT_SIZES,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
  TAB_BAR_HEIGHT,
  TOUCH_TARGETS,
} from './scales';
