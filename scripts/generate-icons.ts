import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const iconSvg = readFileSync('assets/icon.svg', 'utf8');
const BACKGROUND_PATTERN = /<rect [^>]*\/>/;
const FOREGROUND_PATTERN = /<g id="foreground".*<\/g>/s;

/** Android masks an adaptive icon and a splash image to their central two thirds. */
const foregroundSvg = iconSvg
  .replace(BACKGROUND_PATTERN, '')
  .replace(FOREGROUND_PATTERN, '<g transform="translate(128 128) scale(0.75)">$&</g>');

function recolorBell(bellColor: string, checkColor: string): string {
  return foregroundSvg
    .replace('url(#bell)', bellColor)
    .replace('stroke="#8A1538"', `stroke="${checkColor}"`);
}

/** Android uses only the alpha channel of these icons, so the check is cut out of the bell. */
function createSilhouetteSvg(viewBox: string): string {
  const shapes = FOREGROUND_PATTERN.exec(
    recolorBell('#FFF', '#000').replace('url(#pearl)', '#FFF'),
  )?.[0];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    <mask id="bell"><g transform="translate(128 128) scale(0.75)">${shapes}</mask>
    <rect width="1024" height="1024" fill="#FFF" mask="url(#bell)"/></svg>`;
}

function writePng(name: string, svg: string, width = 1024): void {
  writeFileSync(
    `assets/${name}.png`,
    new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render().asPng(),
  );
}

writePng('icon', iconSvg);
writePng('adaptive-icon-foreground', foregroundSvg);
writePng('adaptive-icon-background', iconSvg.replace(FOREGROUND_PATTERN, ''));
writePng('adaptive-icon-monochrome', createSilhouetteSvg('0 0 1024 1024'));
writePng('notification-icon', createSilhouetteSvg('222 218 580 580'), 96);
writePng('splash-light', recolorBell('#8A1538', '#F6F1E9'));
writePng('splash-dark', recolorBell('#EFA6B2', '#141011'));
