import path from 'node:path';

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 10;
const GAP_PIXELS = 12;

/** Writes the `{name, image}` screenshots side by side into "sheet-<number>.png" files. */
export async function writeContactSheets({ browser, screenshots, width, outputDirectory }) {
  const page = await browser.newPage();

  for (let index = 0; index * SCREENSHOTS_PER_SHEET < screenshots.length; index += 1) {
    const start = index * SCREENSHOTS_PER_SHEET;
    const figures = screenshots.slice(start, start + SCREENSHOTS_PER_SHEET).map(renderFigure);
    const columnCount = Math.min(COLUMN_COUNT, figures.length);
    await page.setContent(`
      <body style="display: inline-grid; grid-template-columns: repeat(${columnCount}, ${width}px);
        gap: ${GAP_PIXELS}px; margin: 0; padding: ${GAP_PIXELS}px; background: lightgray;
        font: 16px sans-serif">${figures.join('')}</body>`);
    const sheetPath = path.join(outputDirectory, `sheet-${index + 1}.png`);
    await page.locator('body').screenshot({ path: sheetPath });
    console.log(sheetPath);
  }
}

function renderFigure({ name, image }) {
  const source = `data:image/png;base64,${image.toString('base64')}`;
  return `<div>${name}<img src="${source}" style="display: block; width: 100%"></div>`;
}
