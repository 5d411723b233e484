const { AxeBuilder } = require("@axe-core/playwright");
const { expect, test } = require("./fixtures");
const { startWith } = require("./restore");

const ITEMS = {
  tasks: [{ id: "rent", notes: "Flat 2", dueTime: "15:00", reminder: { offsetMin: 10 } }],
  habits: [
    { id: "water", dailyTarget: 8, counts: { "2027-01-05": 8, "2027-01-06": 7 } },
    { id: "read", counts: { "2027-01-05": 1 } },
    { id: "piano", archived: true },
  ],
};

const button = (page, name) => page.getByRole("button", { name, exact: true });

test("acceptance 3: the last glass gives today's cell the full shade", async ({ page }) => {
  await startWith(page, ITEMS);
  await page.getByTestId("check-water").tap();
  await expect(page.getByTestId("tile-water")).toContainText("8/8");
  await page.getByTestId("tile-water").getByRole("button").tap();

  await expect(page.getByTestId("heat-2027-01-06")).toHaveCSS("fill", "rgb(3, 180, 233)");
  await expect(page.getByTestId("streak-current")).toHaveText("2");
});

test("a finger toggles the cell under it, and the change is kept", async ({ page }) => {
  await startWith(page, ITEMS);
  await page.goto("/habit/read");
  await page.getByTestId("heat-2027-01-04").tap();
  await expect(page.getByText("Monday, 4 January")).toBeVisible();
  await expect(page.getByTestId("streak-current")).toHaveText("2");

  await page.reload();
  await expect(page.getByTestId("streak-best")).toHaveText("2");
});

for (const [kind, id] of [
  ["task", "rent"],
  ["habit", "water"],
]) {
  test(`deleting a ${kind} never shows "Not found" on the way out`, async ({ page }) => {
    await startWith(page, ITEMS);
    await page.getByTestId(`tile-${id}`).getByRole("button").tap();
    await button(page, `Delete ${kind}`).tap();
    await page.evaluate(() => {
      const note = () => (window.flashed ||= document.body.textContent.includes("Not found"));
      new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
    });
    await page.getByTestId("confirm").tap();

    await expect(page.getByTestId("board-date")).toBeVisible();
    await expect(page.getByTestId(`tile-${id}`)).toHaveCount(0);
    expect(await page.evaluate(() => window.flashed)).toBe(false);
  });
}

for (const [name, width, textSize, language] of [
  ["at the usual size", 390, "100%", "en"],
  ["on a small phone, in Turkish at twice the text size", 320, "200%", "tr"],
]) {
  test(`the pages fit and pass axe ${name}`, async ({ page }) => {
    await startWith(page, { ...ITEMS, settings: { language } });
    await page.setViewportSize({ width, height: 700 });

    for (const address of ["/habit/water", "/habit/piano", "/task/rent", "/settings"]) {
      await page.goto(address);
      await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
      await page.getByRole("button", { name: /^(Delete|Erase)| sil$/ }).waitFor();

      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      const rightmost = await page.evaluate(() =>
        Math.max(
          ...[...document.querySelectorAll("main *")].map(
            (element) => element.getBoundingClientRect().right,
          ),
        ),
      );
      expect(rightmost).toBeLessThanOrEqual(width);
    }
  });
}
