import type { OutlineNode } from '@/lib/reading/outline';

/** An outline node as react-native-pdf sends it, which differs from its declared type. */
interface NativeOutlineNode {
  title?: string;
  /** 0-based. A string on iOS. */
  pageIdx: number | string;
  children?: NativeOutlineNode[];
}

/** The library passes the raw string when it cannot parse the outline's JSON. */
export function convertOutline(nodes: NativeOutlineNode[] | string | undefined): OutlineNode[] {
  if (!Array.isArray(nodes)) return [];
  return nodes.map(({ title = '', pageIdx, children }) => ({
    title,
    page: Number(pageIdx) + 1,
    children: convertOutline(children),
  }));
}
