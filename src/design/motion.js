export const motion = { press: 100, quick: 150, settle: 220, glide: 300, confetti: 2200 };
