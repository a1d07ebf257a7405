export const PAGE_MARGIN = 24;
export const PAGE_VERTICAL_PADDING = 12;

/** In multiples of the font size. */
export const PARAGRAPH_SPACING = 0.8;
