import path from 'node:path';

import { PHONE_VIEWPORT } from '../../browser/support/browser.js';
import { createTranslator, startHarness } from '../../browser/support/index.js';
import { writeContactSheets } from './contactSheets.js';

// Sheets and images fade in through JavaScript, so the page has no event for the end of it.
const ANIMATION_DURATION_MS = 600;

/**
 * Runs `[name, scenario]` pairs in sequence against one server. A scenario receives the harness,
 * `language`, `t` and `capture`. A failure sets the exit code, and is captured too.
 */
export async function runScenarios({ scenarios, language, width, outputDirectory }) {
  const harness = await startHarness();
  const viewport = { ...PHONE_VIEWPORT, width };
  const t = createTranslator(language);
  const screenshots = [];

  async function runScenario(scenarioName, scenario) {
    let lastPage;

    async function openApp(options) {
      lastPage = await harness.openApp({ language, viewport, ...options });
      return lastPage;
    }

    /** Saves `page` as "<scenario>-<stepName>.png". A `height` shows more of a long screen. */
    async function capture(page, stepName, { height = viewport.height } = {}) {
      const name = stepName ? `${scenarioName}-${stepName}` : scenarioName;
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.waitForFunction(haveVisibleImagesLoaded);
      const image = await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
      await page.setViewportSize(viewport);
      screenshots.push({ name, image });
    }

    try {
      await scenario({ ...harness, openApp, capture, language, t });
    } catch (error) {
      process.exitCode = 1;
      console.error(`${scenarioName} failed in ${language}: ${error.stack}`);
      if (lastPage) {
        screenshots.push({ name: `${scenarioName} FAILED`, image: await lastPage.screenshot() });
      }
    }
    await harness.closeApps();
  }

  try {
    for (const [scenarioName, scenario] of scenarios) {
      await runScenario(scenarioName, scenario);
    }
    await writeContactSheets({ browser: harness.browser, screenshots, width, outputDirectory });
  } finally {
    await harness.stop();
  }
}

// Runs in the page. A lazy image outside the viewport never loads.
function haveVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    const isVisible = bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
    return image.complete || !isVisible;
  });
}
