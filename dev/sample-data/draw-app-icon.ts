/** SVG path data on a 24-unit grid. */
const GLYPH_PATHS = {
  bank: 'M3 9l9-6 9 6zM6 12v6M10 12v6M14 12v6M18 12v6M3 21h18',
  book: 'M12 6C9 4 6 4 3 5v14c3-1 6-1 9 1 3-2 6-2 9-1V5c-3-1-6-1-9 1v14',
  box: 'M4 8l8-5 8 5v8l-8 5-8-5zM4 8l8 5 8-5M12 13v8',
  bubble: 'M4 5h16v11H10l-6 5z',
  camera: 'M3 8h4l2-3h6l2 3h4v11H3zM9 13a3 3 0 106 0 3 3 0 10-6 0',
  map: 'M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14',
  note: 'M5 3h14v18H5zM9 8h6M9 12h6M9 16h3',
  pulse: 'M2 12h5l3-7 4 14 3-7h5',
  sliders: 'M4 7h16M4 17h16M9 4v6M15 14v6',
  sun: 'M2 18h20M7 18a5 5 0 0110 0M12 5v4M4 10l2 2M20 10l-2 2',
};

export type GlyphName = keyof typeof GLYPH_PATHS;

/** Returns a round icon as an SVG data URI, which only the preview's browser can display. */
export function drawAppIcon(glyphName: GlyphName, color: string): string {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-11 -11 46 46">` +
    `<circle cx="12" cy="12" r="23" fill="${color}"/>` +
    `<path d="${GLYPH_PATHS[glyphName]}" fill="none" stroke="#251A1C" stroke-width="1.9" ` +
    `stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
