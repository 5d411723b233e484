const { expect, openBoard, test } = require("./fixtures");

test("the first run leads to the board, with the sample calendar, and is not shown again", async ({
  page,
}) => {
  await openBoard(page, { connect: true });
  await page.reload();

  await expect(page.getByTestId("event").first()).toContainText("Sample: team meeting");
  await expect(page.getByText("Nothing on today")).toBeVisible();
});

test("a second tab explains why it waits, and carries on when the first closes", async ({
  page,
  context,
}) => {
  await openBoard(page);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("Day Board is open in another tab")).toBeVisible();

  await page.close();
  await expect(second.getByTestId("board-date")).toBeVisible();
});

test("an unknown address gets a plain page that leads to the board", async ({ page }) => {
  await openBoard(page);
  await page.goto("/nowhere");
  await page.getByRole("button", { name: "Go to today" }).tap();

  await expect(page.getByTestId("board-date")).toBeVisible();
});
