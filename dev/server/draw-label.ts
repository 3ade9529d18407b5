import sharp from 'sharp';

const MARGIN_PIXELS = 120;

/** Draws a plain label as a JPEG, one line of text for each element of `lines`. */
export async function drawLabel(lines: string[]): Promise<Buffer> {
  // sharp reads the text as Pango markup.
  const markup = lines.join('\n').replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const text = { text: markup, font: 'serif 16', dpi: 300, spacing: 40, rgba: true };
  const margins = {
    top: MARGIN_PIXELS,
    bottom: MARGIN_PIXELS,
    left: MARGIN_PIXELS,
    right: MARGIN_PIXELS,
  };
  return sharp({ text: { ...text, align: 'centre' } })
    .flatten({ background: 'white' })
    .extend({ ...margins, background: 'white' })
    .jpeg()
    .toBuffer();
}
