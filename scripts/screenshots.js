// Photographs the production build in both languages: `npm run screenshots -- [folder]`.
const { chromium } = require("@playwright/test");
const { launchOptions, PHONE } = require("../test/browser/chromium");
const { startWith } = require("../test/browser/restore");
const { showcase, stage } = require("../test/browser/showcase");
const { withBuildServed } = require("./serve-build");

const folder = process.argv[2] ?? ".cache/screenshots";
const LOCALES = { en: "en-GB", tr: "tr-TR" };
const OPEN_TILES = ["passport", "water", "water", "water", "run", "lease", "read", "piano"];

withBuildServed(async (baseURL) => {
  const browser = await chromium.launch(launchOptions());
  for (const [language, locale] of Object.entries(LOCALES)) {
    const context = await browser.newContext({ ...PHONE, baseURL, locale, deviceScaleFactor: 2 });
    await photograph(context, language);
  }
  await browser.close();
  console.log(`Screenshots are in ${folder}`);
});

async function photograph(context, language) {
  const day = showcase(language);
  await stage(context, day);
  const page = await context.newPage();

  async function shoot(name) {
    await page.waitForTimeout(700);
    await page.screenshot({ path: `${folder}/${name}-${language}.png` });
  }

  async function visit(name, path) {
    await page.goto(path);
    await page.getByRole("heading").first().waitFor();
    await shoot(name);
  }

  await visit("welcome", "/");
  await startWith(page, day);
  await shoot("board");
  await page.getByTestId("board-date").tap();
  await shoot("days");

  await visit("habit", "/habit/water");
  await visit("habit-form", "/habit/run/edit");
  await visit("task", "/task/passport");
  await visit("new", "/new");
  await visit("settings", "/settings");

  await page.goto("/");
  for (const id of OPEN_TILES) await page.getByTestId(`check-${id}`).tap();
  await shoot("all-done");
}
