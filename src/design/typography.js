export const fonts = { regular: "Inter-Regular", semibold: "Inter-SemiBold", bold: "Inter-Bold" };

export const typeScale = {
  title: { size: 28, lineHeight: 34 },
  heading: { size: 17, lineHeight: 22 },
  tile: { size: 16, lineHeight: 20 },
  body: { size: 15, lineHeight: 20 },
  detail: { size: 13, lineHeight: 17 },
  caption: { size: 12, lineHeight: 16 },
  initial: { size: 11, lineHeight: 14 },
};
