export const HEATMAP_WEEKS = 26;
export const HEATMAP_SHADES = 4;
