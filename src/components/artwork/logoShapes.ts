/** The logo in a 100 × 100 box. `npm run generate:icons` renders the app icons from it. */
export const LOGO_SHAPES = {
  leafPath: 'M52 27C54 12 66 4 84 6C83 22 70 31 52 27Z',
  cherry: { cx: 48, cy: 60, r: 34 },
  seamPath: 'M53 29C38 44 60 66 43 91',
  seamWidth: 5,
};
