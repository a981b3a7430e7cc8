import { expect, type Page } from '@playwright/test';

import { translateToEnglish } from '../support/translateToEnglish';

/** Adds a note to the Reader's current page. */
export async function addNote(page: Page, text: string, t = translateToEnglish) {
  await page.getByRole('button', { name: t('reader:addNote'), exact: true }).click();
  const editor = page.getByRole('dialog', { name: t('annotations:note.createTitle') });
  await editor.getByRole('textbox').fill(text);
  await editor.getByRole('button', { name: t('actions.save') }).click();
  await expect(editor).toBeHidden();
}

/** Shows every note and bookmark. Call it from a screen with the tab bar. */
export async function openNotesSegment(page: Page, t = translateToEnglish) {
  await page.getByRole('tab', { name: t('screens.myBooks') }).click();
  await page.getByRole('tab', { name: t('annotations:segments.notes') }).click();
}

/** Deletes the note on `pageNumber` from the list that is on screen. */
export async function deleteNote(page: Page, pageNumber: number) {
  await page.getByRole('button', { name: `More options for Note on page ${pageNumber}`, exact: true }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
}
