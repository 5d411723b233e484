export const radius = { control: 12, card: 14, tile: 18 };
