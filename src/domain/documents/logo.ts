export const LOGO_TILE_COLOR = '#2B1810';

/** A signed slip that rises from a cup, on a 64 × 64 grid. App icons supply their own tile. */
export const LOGO_MARK =
  '<g transform="rotate(7 30 34)">' +
  '<path d="M18 9.5l3.5 2.5 3.5-2.5 3.5 2.5 3.5-2.5 3.5 2.5 3.5-2.5V37H18z" fill="#F7EFE8" stroke="#F7EFE8" stroke-linejoin="round"/>' +
  '<path d="M21.2 26.2c2.6-1.6 5.6-5.2 5.6-8 0-2.3-2.9-2.2-2.9 1.2 0 2.8.6 6.8 2.5 6.8 1.7 0 2.2-3.7 3.5-3.7 1.1 0 .5 3.2 2.1 3.2 1.2 0 2.3-1.1 3.8-2.2" fill="none" stroke="#2B1810" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>' +
  '</g>' +
  '<path d="M12 30.5h36V34H12z" fill="#2B1810"/>' +
  '<path d="M45 36.2h2.8a4.4 4.4 0 0 1 0 8.8H42" fill="none" stroke="#FE932C" stroke-width="3.4"/>' +
  '<path d="M15.5 32h29a2 2 0 0 1 2 2v5c0 8.6-6.4 15-14.5 15h-4c-8.1 0-14.5-6.4-14.5-15v-5a2 2 0 0 1 2-2z" fill="#FE932C"/>' +
  '<path d="M18.5 38.5c0 4 1.6 7.2 4.5 9.2" fill="none" stroke="#F7EFE8" stroke-width="1.8" stroke-linecap="round"/>';

/** After a change, run `node --import tsx scripts/generateIcons.ts`. */
export const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">' +
  `<rect width="64" height="64" rx="14" fill="${LOGO_TILE_COLOR}"/>${LOGO_MARK}</svg>`;
