import { applyJump, applyPageTurn, getInitialPosition } from './pagePosition';

const position = { page: 37, jump: null };

it('does not count a jump to the current page', () => {
  expect(applyJump(position, 37).jump).toBeNull();
});

it('does not count a page turn as a jump', () => {
  expect(applyPageTurn(position, 38)).toEqual({ page: 38, jump: null });
});

it('counts a distant page from the viewer as a jump', () => {
  expect(applyPageTurn(position, 90).jump).toEqual({ sourcePage: 37, targetPage: 90 });
});

it('keeps a jump while the user looks at nearby pages', () => {
  const result = [91, 92, 91].reduce(applyPageTurn, applyJump(position, 90));

  expect(result.jump.sourcePage).toBe(37);
});

it('drops a jump once the user has read on', () => {
  const result = [91, 92, 93, 94, 95, 96].reduce(applyPageTurn, applyJump(position, 90));

  expect(result.jump).toBeNull();
});

it('drops a jump when the user turns back to its source page', () => {
  expect(applyPageTurn(applyJump(position, 38), 37).jump).toBeNull();
});

it.each([
  ['a book in progress', 37, { sourcePage: 37, targetPage: 88 }],
  ['an unread book', 1, null],
])('opens %s at a requested page', (_title, resumePage, expectedJump) => {
  expect(getInitialPosition(resumePage, 88)).toEqual({ page: 88, jump: expectedJump });
});
