import { expectOpenLines } from "./support/checklist";
import { test } from "./support/test";

test.beforeEach(({ app }) => app.open("sample", "/note/pills"));

for (const delay of [120, 0]) {
  test.describe(`with ${delay} ms between keys`, () => {
    test("starts a new line at each Enter, and loses no character", async ({ app, page }) => {
      await app.getButton("Add a line").click();

      await page.keyboard.type("Zinc\nFish oil\nFolic acid", { delay });

      await expectOpenLines(app, ["Vitamin D", "Iron", "Zinc", "Fish oil", "Folic acid"]);
    });

    test("splits a line at the cursor, and continues at the start of the second part", async ({ app, page }) => {
      await app.getButton("Edit Iron").click();

      for (const key of ["ArrowLeft", "ArrowLeft", "Enter", "L", "i"]) await page.keyboard.press(key, { delay });

      await expectOpenLines(app, ["Vitamin D", "Ir", "Lion"]);
    });

    test("removes an empty line on Backspace, and continues at the end of the previous line", async ({ app, page }) => {
      await app.getButton("Edit Vitamin D").click();

      for (const key of ["Enter", "x", "Backspace", "Backspace", "3"]) await page.keyboard.press(key, { delay });

      await expectOpenLines(app, ["Vitamin D3", "Iron"]);
    });
  });
}

test("makes one line of each pasted row", async ({ app, page }) => {
  await app.getButton("Add a line").click();

  await page.keyboard.insertText("Zinc\r\n\r\nFish oil\r\nFolic acid");

  await expectOpenLines(app, ["Vitamin D", "Iron", "Zinc", "Fish oil", "Folic acid"]);
});
