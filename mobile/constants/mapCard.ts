/** The card stays over the map at all times. At a larger scale it would hide a small phone's map. */
export const MAP_CARD_MAX_FONT_SCALE = 1.3;

/** For the other banners, panels and buttons over a map. */
export const MAP_CONTROL_MAX_FONT_SCALE = 1.4;
