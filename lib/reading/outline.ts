/** A node of a PDF's outline. `page` is 1-based, and out of range for a node without a destination. */
export interface OutlineNode {
  title: string;
  page: number;
  children: OutlineNode[];
}

/** A row of the table of contents. */
export interface Chapter {
  /** Path of indexes in the outline, such as "2.0". Titles and pages are not unique. */
  id: string;
  title: string;
  page: number;
  depth: number;
}

/**
 * Flattens `outline` in reading order. A heading without a destination opens its first child.
 * A node that has no title, or leads to no page, is left out and its children move up.
 */
export function listChapters(outline: OutlineNode[], pageCount: number): Chapter[] {
  function flattenNode(node: OutlineNode, id: string, depth: number): Chapter[] {
    const title = node.title.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    const childDepth = title === '' ? depth : depth + 1;
    const descendants = node.children.flatMap((child, index) => flattenNode(child, `${id}.${index}`, childDepth));
    const page = node.page >= 1 && node.page <= pageCount ? node.page : descendants[0]?.page;
    return title === '' || page === undefined ? descendants : [{ id, title, page, depth }, ...descendants];
  }

  return outline.flatMap((node, index) => flattenNode(node, String(index), 0));
}

/** Returns the chapter that starts nearest before or on `page`; of several on one page, the last. */
export function findChapter(chapters: Chapter[], page: number): Chapter | undefined {
  let nearestChapter: Chapter | undefined;
  for (const chapter of chapters) {
    if (chapter.page <= page && chapter.page >= (nearestChapter?.page ?? 1)) nearestChapter = chapter;
  }
  return nearestChapter;
}
