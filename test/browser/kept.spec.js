const { expect, openBoard, test } = require("./fixtures");
const { startWith } = require("./restore");

test("a task and a habit are added, checked off, and found as they were left", async ({ page }) => {
  await openBoard(page, { connect: true });
  await expect(page.getByTestId("event")).toHaveCount(3);

  await page.getByTestId("add").tap();
  await expect(page.getByTestId("field-title")).toBeFocused();
  await page.keyboard.type("Pay rent");
  await page.getByTestId("save").tap();
  await page.getByTestId("add").tap();
  await page.getByTestId("kind-habit").tap();
  await page.getByTestId("field-name").fill("Read");
  await page.getByTestId("save").tap();

  const circles = ["Pay rent", "Read"].map((name) => page.getByRole("checkbox", { name }));
  for (const circle of circles) await circle.tap();
  await expect(page.getByTestId("all-done")).toBeVisible();

  await page.reload();
  for (const circle of circles) await expect(circle).toBeChecked();
  await expect(page.getByTestId("event")).toHaveCount(3);
  await expect(page.getByTestId("all-done")).toBeHidden();
});

test("closing the page in a burst of writes keeps every check that was shown", async ({
  page,
  context,
}) => {
  const ids = ["a", "b", "c", "d"];
  await startWith(page, { habits: ids.map((id) => ({ id, dailyTarget: 50 })) });
  const countsOn = (tab) =>
    tab
      .getByTestId(/^tile-/)
      .evaluateAll((tiles) => tiles.map((tile) => Number(/(\d+)\/50/.exec(tile.textContent)[1])));

  await page.getByRole("checkbox").evaluateAll((circles) => {
    for (let round = 0; round < 49; round++) circles.forEach((circle) => circle.click());
  });
  await expect(page.getByTestId("tile-d")).not.toContainText("0/50");
  const shown = await countsOn(page);
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto("/");
  await reopened.getByTestId("tile-d").waitFor();
  const kept = await countsOn(reopened);
  kept.forEach((count, index) => expect(count).toBeGreaterThanOrEqual(shown[index]));
  // The writes went round in order, so what was kept is an unbroken start of them.
  expect(kept).toEqual([...kept].sort((one, other) => other - one));
  expect(kept[0] - kept[3]).toBeLessThanOrEqual(1);

  await reopened.getByTestId("check-d").tap();
  await expect(reopened.getByTestId("tile-d")).toContainText(`${kept[3] + 1}/50`);
});
