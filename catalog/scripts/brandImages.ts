import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const ICON_SIZE = 1024;
/** Outer diameter of the ring in logo.svg, whose view box is ICON_SIZE wide. */
const LOGO_MARK_DIAMETER = 744;
/** Android shows the central 72 dp of a 108 dp layer; the safe zone is 66 dp. */
const ADAPTIVE_MARK_DIAMETER = (LOGO_MARK_DIAMETER * 72) / 108;
/** The splash screen plugin scales the image to its `imageWidth`, so it needs little padding. */
const SPLASH_MARK_DIAMETER = 960;

function renderSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg)).resize(ICON_SIZE, ICON_SIZE);
}

function renderMark(logoSvg: string, diameter: number): Sharp {
  const scale = diameter / LOGO_MARK_DIAMETER;
  const offset = (ICON_SIZE * (1 - scale)) / 2;
  const style = `<style>#background { display: none }</style>`;
  const transform = `transform="translate(${offset} ${offset}) scale(${scale})"`;
  return renderSvg(logoSvg.replace('<g id="mark"', `${style}<g ${transform}`));
}

export async function writeBrandImages(logoSvg: string, outputDirectory: string): Promise<void> {
  const images: Record<string, Sharp> = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': renderSvg(logoSvg).removeAlpha(),
    'adaptive-icon.png': renderMark(logoSvg, ADAPTIVE_MARK_DIAMETER),
    'monochrome-icon.png': renderMark(logoSvg, ADAPTIVE_MARK_DIAMETER),
    'splash-icon.png': renderMark(logoSvg, SPLASH_MARK_DIAMETER),
  };
  await Promise.all(
    Object.entries(images).map(([name, image]) => image.toFile(path.join(outputDirectory, name))),
  );
}
