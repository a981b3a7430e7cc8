import { findChapter, listChapters } from './outline';

const createNode = (title, page, children = []) => ({ title, page, children });

describe('listChapters', () => {
  it('flattens nested nodes in reading order', () => {
    const outline = [createNode('Thout', 4, [createNode('Nayrouz', 5)]), createNode('Paopi', 12)];

    expect(listChapters(outline, 20)).toEqual([
      { id: '0', title: 'Thout', page: 4, depth: 0 },
      { id: '0.0', title: 'Nayrouz', page: 5, depth: 1 },
      { id: '1', title: 'Paopi', page: 12, depth: 0 },
    ]);
  });

  it.each([0, 21, NaN])('drops a node whose destination is page %d of 20', (page) => {
    expect(listChapters([createNode('Thout', page)], 20)).toEqual([]);
  });

  it('opens a heading without a destination at its first child', () => {
    const outline = [createNode('Part One', 0, [createNode('Thout', 4)])];

    expect(listChapters(outline, 20)[0]).toMatchObject({ title: 'Part One', page: 4 });
  });

  it('replaces an untitled node with its children', () => {
    const outline = [createNode(' ', 1, [createNode('Thout', 4)])];

    expect(listChapters(outline, 20)).toMatchObject([{ title: 'Thout', depth: 0 }]);
  });

  it('removes line breaks and control characters from a title', () => {
    expect(listChapters([createNode('Holy\r\nWeek\0', 1)], 20)[0].title).toBe('Holy Week');
  });
});

describe('findChapter', () => {
  const outline = [
    createNode('Thout', 4),
    createNode('Paopi', 12, [createNode('Week 1', 12)]),
    createNode('Preface', 2),
  ];

  it.each([
    ['no chapter before the first one', 1, undefined],
    ['a chapter on its first page', 4, 'Thout'],
    ['a chapter on its last page', 11, 'Thout'],
    ['the deepest of the chapters that share a page', 12, 'Week 1'],
    ['a chapter that is listed out of order', 3, 'Preface'],
  ])('finds %s', (_title, page, expectedTitle) => {
    expect(findChapter(listChapters(outline, 20), page)?.title).toBe(expectedTitle);
  });
});
