const fs = require("node:fs");

/** From Settings: picks a file that holds this text, or this object as JSON. */
async function chooseFile(page, contents) {
  const text = typeof contents === "string" ? contents : JSON.stringify(contents);
  const choosing = page.waitForEvent("filechooser");
  await page.getByTestId("backup-restore").tap();
  const chooser = await choosing;
  await chooser.setFiles({
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });
}

/** From Settings: resolves to the name and the text of the download. */
async function exportFile(page) {
  const downloading = page.waitForEvent("download");
  await page.getByTestId("backup-export").tap();
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    text: fs.readFileSync(await download.path(), "utf8"),
  };
}

module.exports = { chooseFile, exportFile };
