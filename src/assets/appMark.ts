/**
 * The app's mark, the town's loudspeaker pole, as SVG paths in a square view
 * box. `npm run generate:icons` draws the native icons from it.
 */
export const appMark = {
  size: 48,
  cornerRadius: 13,
  /** The pole and its two horns. */
  fillPath:
    'M22.5,11.5 a1.5,1.5 0 0 1 3,0 v27 a1.5,1.5 0 0 1 -3,0 z M21,17.5 l-8,-4 v13 l8,-4 z M27,17.5 l8,-4 v13 l-8,-4 z',
  /** The sound waves. */
  strokePath: 'M9,15 q-3,5 0,10 M39,15 q3,5 0,10',
  strokeWidth: 2,
};
