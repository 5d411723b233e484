export const layout = {
  margin: 16,
  gap: 10,
  target: 44,
  tileHeight: 122,
  stripHeight: 56,
  addButton: 56,
  pageWidth: 640,
};
