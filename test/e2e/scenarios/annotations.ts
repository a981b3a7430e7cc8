import type { Scenario } from './scenario';
import { addNote, openNotesSegment } from '../steps/annotations';
import { goToPage } from '../steps/reader';

const ENGLISH_NOTE = "Use for Sunday's lesson: the portrait that is painted again on the same wood.";
const ARABIC_NOTE = 'فِي الْبَدْءِ كَانَ الْكَلِمَةُ (John 1:1)، وبالقبطية Ⲫ̀ⲛⲟⲩϯ و Ⲡⲭ̅ⲥ̅.';

export const visitAnnotations: Scenario = async ({ device, page, t, inspectState }) => {
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).last().click();
  await device.launchApp({ path: '/reader/coptic-calendar?page=12' });
  await pressButton(t('reader:bookmarks'));
  await page.getByText(t('annotations:empty.all')).waitFor();
  await inspectState('sheet-empty');

  await pressButton(t('annotations:note.addToPage', { page: 12 }));
  await pressButton(t('actions.save'));
  await inspectState('editor-empty');
  await page.getByRole('textbox').fill(ENGLISH_NOTE);
  await inspectState('editor');
  await pressButton(t('actions.save'));
  await page.getByRole('textbox').waitFor({ state: 'hidden' });
  await pressButton(t('actions.close'));

  await pressButton(t('annotations:bookmark.add'));
  await goToPage(page, 37, t);
  await addNote(page, ARABIC_NOTE, t);
  await pressButton(t('reader:bookmarks'));
  await pressButton(t('actions.moreOptions', { name: t('annotations:bookmark.name', { page: 12 }) }));
  await inspectState('menu');
  await pressButton(t('annotations:bookmark.rename'));
  await page.getByRole('textbox').fill('Feast of the Cross');
  await inspectState('rename');
  await pressButton(t('actions.save'));
  await page.getByRole('textbox').waitFor({ state: 'hidden' });
  await inspectState('sheet');

  await pressButton(t('actions.close'));
  await pressButton(t('actions.back'));
  await openNotesSegment(page, t);
  await page.getByText(ENGLISH_NOTE).waitFor();
  await inspectState('my-notes');

  await page.getByRole('button', { name: /^The Coptic Year/ }).click();
  await page.getByRole('heading', { name: t('annotations:title') }).evaluate((element) => element.scrollIntoView());
  await inspectState('book-detail');
};

export const visitFavorites: Scenario = async ({ device, page, t, inspectState }) => {
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  await device.launchApp({ path: '/my-books?segment=notes' });
  await page.getByText(t('annotations:empty.all')).waitFor();
  await inspectState('my-notes-empty');
  await page.getByRole('tab', { name: t('annotations:segments.favorites') }).click();
  await page.getByText(t('annotations:favorite.empty')).waitFor();
  await inspectState('favorites-empty');

  await page.getByRole('tab', { name: t('screens.home') }).click();
  for (const title of ['One Lord, One Faith', 'من أقوال آباء البرية', 'Athanasius and the Incarnation']) {
    await pressButton(title);
    await pressButton(t('annotations:favorite.add'));
    await pressButton(t('actions.back'));
  }
  await page.getByRole('tab', { name: t('screens.myBooks') }).click();
  await inspectState('favorites');
  await pressButton(t('actions.moreOptions', { name: 'Athanasius and the Incarnation' }));
  await inspectState('favorite-menu');
};
