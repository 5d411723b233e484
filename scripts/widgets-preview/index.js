// Draws every widget size and state to PNG, from the trees that the app really builds.
// With --update it also replaces the pictures in the docs and in Android's widget picker.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const { chromium } = require("@playwright/test");

const { launchOptions } = require("../../test/browser/chromium");
const { androidToHtml } = require("./androidToHtml");
const { box, text } = require("./html");
const { iosToHtml } = require("./iosToHtml");

const root = path.join(__dirname, "../..");
const output = path.join(root, ".cache/widgets-preview");

const FONTS = { 400: "400Regular", 600: "600SemiBold", 700: "700Bold" };
const SHEET_COLOR = "#3A3A3F";
const KEPT = {
  "android-tiles-medium-day-en.png": "assets/widget-preview-tiles.png",
  "android-agenda-medium-day-en.png": "assets/widget-preview-agenda.png",
  "ios-sheet-day-en.png": "docs/images/widgets-ios.png",
  "android-sheet-day-en.png": "docs/images/widgets-android.png",
  "ios-sheet-states-en.png": "docs/images/widgets-ios-states.png",
};

async function main() {
  fs.rmSync(output, { recursive: true, force: true });
  fs.mkdirSync(output, { recursive: true });
  const pictures = collectTrees();

  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage({ deviceScaleFactor: 2 });
    await page.setContent(`<style>${styleSheet()}</style><main></main>`);
    await page.evaluate("Promise.all([...document.fonts].map((font) => font.load()))");
    const single = pictures.map((picture) => [nameOf(picture), htmlOf(picture)]);
    for (const [name, html] of [...single, ...sheetsOf(pictures)]) {
      const main = page.locator("main");
      await main.evaluate((element, content) => (element.innerHTML = content), html);
      await main.screenshot({ path: path.join(output, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }

  if (process.argv.includes("--update")) {
    for (const [name, kept] of Object.entries(KEPT)) {
      fs.copyFileSync(path.join(output, name), path.join(root, kept));
    }
  }
  console.log(`${pictures.length} widgets drawn in ${path.relative(root, output)}/`);
}

function collectTrees() {
  const file = path.join(output, "trees.json");
  const args = ["--testMatch", "**/scripts/widgets-preview/collectTrees.js", "--verbose=false"];
  execFileSync(process.execPath, [require.resolve("jest/bin/jest"), ...args], {
    cwd: root,
    env: { ...process.env, WIDGET_TREES: file },
    stdio: "inherit",
  });
  return JSON.parse(fs.readFileSync(file, "utf8"));
}

function nameOf({ platform, name, size, state, language }) {
  return [platform, name.toLowerCase(), size, state, language].join("-");
}

function htmlOf({ platform, tree, width, height, size, state }) {
  if (platform === "android") return box({ width, height }, androidToHtml(tree));

  const onLockScreen = size.startsWith("lock");
  const tint = onLockScreen ? "#FFFFFF" : state === "tinted" && "#BFE3FF";
  const shape = { "border-radius": onLockScreen ? 8 : 22 };
  const ground = tint && (onLockScreen ? SHEET_COLOR : "#16202B");
  return box(
    { width, height, overflow: "hidden", background: ground, ...shape },
    iosToHtml(tree, tint),
  );
}

// Contact sheets: an ordinary day, the other states in brief, and everything.
function sheetsOf(pictures) {
  const sheets = {
    day: {
      shape: { height: 428, "flex-direction": "column" },
      includes: ({ state }) => state === "day",
    },
    states: {
      shape: { width: 1430 },
      includes: ({ state, size }) => state !== "day" && size === "small",
    },
    all: { shape: { width: 1800 }, includes: () => true },
  };
  return Object.entries(sheets).flatMap(([kind, { shape, includes }]) =>
    ["ios", "android"].flatMap((platform) =>
      ["en", "tr"].map((language) => {
        const shown = pictures
          .filter((one) => one.platform === platform && one.language === language && includes(one))
          .sort((one, other) => other.height - one.height || other.width - one.width);
        return [`${platform}-sheet-${kind}-${language}`, sheet(shown, shape)];
      }),
    ),
  );
}

function sheet(pictures, shape) {
  const caption = { color: "#F5F5F4", font: "11px/22px Inter" };
  const cells = pictures.map((picture) => {
    const label = text(`${picture.name} ${picture.size}, ${picture.state}`, 1, caption);
    return box({ width: picture.width }, label + htmlOf(picture));
  });
  const layout = {
    display: "flex",
    "flex-wrap": "wrap",
    gap: "8px 16px",
    padding: "12px 20px 20px",
  };
  return box({ ...shape, background: SHEET_COLOR, ...layout }, cells.join(""));
}

function styleSheet() {
  const faces = Object.entries(FONTS).map(([weight, name]) => {
    const file = require.resolve(`@expo-google-fonts/inter/${name}/Inter_${name}.ttf`);
    const source = `url(data:font/ttf;base64,${fs.readFileSync(file, "base64")})`;
    return `@font-face{font-family:Inter;font-weight:${weight};src:${source}}`;
  });
  return `${faces.join("")}*{box-sizing:border-box;margin:0;min-width:0;min-height:0}
    svg{display:block}main{width:max-content}`;
}

main();
