import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, getField, getMealSection } from './locators';

/** An entry's row in a meal section of Today. */
export function getEntry(page: Page, slotName: string, foodName: string) {
  return getMealSection(page, slotName).getByRole('button', { name: new RegExp(`^${foodName}, `) });
}

export function getSearchField(page: Page) {
  return getField(page, 'Pretraga hrane');
}

/** Searches for `text` and presses the plus of the food named `foodName`. */
export async function addSearchResult(page: Page, text: string, foodName: string) {
  await getSearchField(page).fill(text);
  await expect(page.getByRole('heading', { name: 'Popularno' })).toBeHidden();
  await getButton(page, `Dodaj: ${foodName}`).click();
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** Makes the next write of a record fail inside the browser's SQLite worker connection. */
export function failNextRecordWrite(page: Page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!JSON.stringify(message).includes('insert into \\"records\\"'))
        return postMessage.call(this, message);
      Worker.prototype.postMessage = postMessage;
      throw new Error('database or disk is full');
    };
  });
}
