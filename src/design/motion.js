export const motion = { press: 100, quick: 150, settle: 220, confetti: 2200 };
