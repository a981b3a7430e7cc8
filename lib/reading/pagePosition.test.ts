import { applyJump, applyPageTurn, applySyncedPage, getInitialPosition } from './pagePosition';

const position = { page: 37, suggestion: null };

it('suggests nothing after a jump to the current page', () => {
  expect(applyJump(position, 37).suggestion).toBeNull();
});

it('suggests nothing after a page turn', () => {
  expect(applyPageTurn(position, 38)).toEqual({ page: 38, suggestion: null });
});

it('counts a distant page from the viewer as a jump', () => {
  expect(applyPageTurn(position, 90).suggestion).toMatchObject({ source: 'jump', page: 37 });
});

it('keeps a suggestion within five pages of its anchorPage', () => {
  const result = [91, 92, 91].reduce(applyPageTurn, applyJump(position, 90));

  expect(result.suggestion.page).toBe(37);
});

it('drops a suggestion six pages from its anchorPage', () => {
  const result = [91, 92, 93, 94, 95, 96].reduce(applyPageTurn, applyJump(position, 90));

  expect(result.suggestion).toBeNull();
});

it('drops a suggestion when the user turns to its page', () => {
  expect(applyPageTurn(applyJump(position, 38), 37).suggestion).toBeNull();
});

it('suggests a synced page without leaving the current page', () => {
  expect(applySyncedPage(position, 90)).toMatchObject({ page: 37, suggestion: { source: 'sync', page: 90 } });
});

it('suggests nothing when the synced page is the current page', () => {
  expect(applySyncedPage(position, 37).suggestion).toBeNull();
});

it.each([
  ['a book in progress', 37, { source: 'jump', page: 37, anchorPage: 88 }],
  ['an unread book', 1, null],
])('opens %s at a requested page', (_title, resumePage, expectedSuggestion) => {
  expect(getInitialPosition(resumePage, 88)).toEqual({ page: 88, suggestion: expectedSuggestion });
});
