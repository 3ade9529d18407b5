import { createRequire } from 'node:module';
import tesseract from 'tesseract.js';

const english = createRequire(import.meta.url)('@tesseract.js-data/eng') as {
  code: string;
  langPath: string;
};

export async function recogniseText(image: Buffer): Promise<string> {
  // Without these options, tesseract.js downloads its data and saves it in the working directory.
  const options = { langPath: english.langPath, cacheMethod: 'none' };
  const { data } = await tesseract.recognize(image, english.code, options);
  return data.text;
}
