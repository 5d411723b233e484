// Run by Jest, which has the app's stand-ins for a phone. It writes out each widget's real tree.
import { writeFileSync } from "node:fs";
import { PixelRatio } from "react-native";
import { addAndroid, ANDROID_SIZES } from "../../test/widgets/android";
import { homeScreen, runWidgetsOn } from "../../test/widgets/homeScreen";
import { IOS_FAMILIES, viewIos } from "../../test/widgets/ios";
import { SCENES } from "../../test/widgets/scenes";

const IOS_SIZES = {
  systemSmall: { size: "small", width: 158, height: 158 },
  systemMedium: { size: "medium", width: 338, height: 158 },
  systemLarge: { size: "large", width: 338, height: 354 },
  accessoryRectangular: { size: "lock-panel", width: 160, height: 72 },
  accessoryInline: { size: "lock-line", width: 234, height: 26 },
};
const UNUSUAL_ANDROID_SIZES = {
  shortest: { width: 250, height: 110 },
  tall: { width: 350, height: 210 },
  tablet: { width: 560, height: 290 },
};

const pictures = [];

describe.each(["en", "tr"])("%s", (language) => {
  const usual = Object.entries(ANDROID_SIZES);

  describe.each(Object.keys(SCENES))("%s", (state) => {
    test("ios", async () => {
      await SCENES[state](language);
      collectIos({ language, state });
    });

    test.each(androidCases(usual))("android %s %s", async (name, size, dimensions) => {
      await SCENES[state](language);
      await collectAndroid({ name, size, language, state, ...dimensions });
    });
  });

  test("ios, tinted", async () => {
    await SCENES.day(language);
    collectIos({ language, state: "tinted" }, { widgetRenderingMode: "accented" });
  });

  test.each([
    ["large-text", 1.6, usual],
    ["resized", 1, Object.entries(UNUSUAL_ANDROID_SIZES)],
  ])("android, %s", async (state, textScale, sizes) => {
    await SCENES.day(language);
    for (const [name, size, dimensions] of androidCases(sizes)) {
      await collectAndroid({ name, size, language, state, ...dimensions }, textScale);
    }
  });
});

afterAll(() => {
  const keepInfinity = (key, value) => (value === Infinity ? "infinity" : value);
  writeFileSync(process.env.WIDGET_TREES, JSON.stringify(pictures, keepInfinity));
});

function androidCases(sizes) {
  return ["Tiles", "Agenda"].flatMap((name) =>
    sizes.filter(([size]) => name === "Tiles" || size !== "large").map((size) => [name, ...size]),
  );
}

function collectIos(scene, environment) {
  for (const [name, families] of Object.entries(IOS_FAMILIES)) {
    for (const family of families) {
      const { tree } = viewIos(name, family, environment);
      pictures.push({ platform: "ios", name, ...IOS_SIZES[family], ...scene, tree });
    }
  }
}

async function collectAndroid(picture, textScale = 1) {
  runWidgetsOn("android");
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(textScale);
  const { name, width, height } = picture;
  const trees = [];
  homeScreen.onDraw = ({ tree }) => trees.push(tree);
  await addAndroid(name, { width, height });
  pictures.push({ platform: "android", ...picture, tree: trees[0] });
  homeScreen.placed.clear();
}
