import path from 'node:path';
import sharp from 'sharp';
import { PRODUCTION_APP_DIRECTORY } from './expo';

const ASSET_DIRECTORY = path.join(PRODUCTION_APP_DIRECTORY, 'assets');

const BURGUNDY = '#7A1F3D';
const ROSE = '#EBA0B6';
const WHITE = '#FFFFFF';

const ON_BURGUNDY = { glassColour: WHITE, wineColour: ROSE };
const ON_LIGHT = { glassColour: '#1E1A1B', wineColour: BURGUNDY };
const ON_DARK = { glassColour: '#EFE9E7', wineColour: ROSE };
const MONOCHROME = { glassColour: WHITE, wineColour: WHITE };

interface ImageOptions {
  sidePixels: number;
  /** The height of the glass as a fraction of the side. */
  glassScale: number;
  glassColour: string;
  wineColour: string;
  /** Without it, the image is transparent. */
  background?: string;
}

// Android crops an adaptive icon's layers to their middle two thirds.
const OPTIONS_BY_NAME: Record<string, ImageOptions> = {
  icon: { sidePixels: 1024, glassScale: 0.72, ...ON_BURGUNDY, background: BURGUNDY },
  'icon-dark': { sidePixels: 1024, glassScale: 0.72, ...ON_DARK },
  'adaptive-icon': { sidePixels: 1024, glassScale: 0.46, ...ON_BURGUNDY },
  'monochrome-icon': { sidePixels: 1024, glassScale: 0.46, ...MONOCHROME },
  'notification-icon': { sidePixels: 96, glassScale: 0.92, ...MONOCHROME },
  favicon: { sidePixels: 96, glassScale: 0.84, ...ON_BURGUNDY, background: BURGUNDY },
  'splash-light': { sidePixels: 1024, glassScale: 1, ...ON_LIGHT },
  'splash-dark': { sidePixels: 1024, glassScale: 1, ...ON_DARK },
};

async function renderImage(name: string, options: ImageOptions): Promise<void> {
  const { sidePixels, glassScale, glassColour, wineColour, background } = options;
  const stylesheet = `.glass { color: ${glassColour} } .wine { color: ${wineColour} }`;
  const margin = Math.round((sidePixels * (1 - glassScale)) / 2);
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  await sharp(path.join(ASSET_DIRECTORY, 'glass.svg'), { svg: { stylesheet } })
    .resize(sidePixels - 2 * margin)
    .flatten(background ? { background } : false)
    .extend({ ...margins, background: background ?? 'transparent' })
    .toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}

for (const [name, options] of Object.entries(OPTIONS_BY_NAME)) await renderImage(name, options);
