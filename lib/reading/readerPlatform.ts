import type { ComponentType, ReactNode, Ref } from 'react';

import type { Direction } from '@/lib/i18n/languages';
import type { ScrollMode } from '@/lib/settings/settings';

import type { OutlineNode } from './outline';

export interface PdfViewerHandle {
  /** Shows `page` without calling `onPageChange`. Before the file has loaded, it takes effect on load. */
  goToPage(page: number): void;
}

/** Pages are 1-based and in the file's order. Change `uri`, `scrollMode` or `pageDirection` only with a new `key`. */
export interface PdfViewerProps {
  ref: Ref<PdfViewerHandle>;
  /** URI of a local file. */
  uri: string;
  /** The page to show whenever the viewer opens the file, which a rotation can make it do again. */
  initialPage: number;
  scrollMode: ScrollMode;
  pageDirection: Direction;
  onLoad: (outline: OutlineNode[]) => void;
  /** Called only when the user swipes, scrolls or follows an internal link to another page. */
  onPageChange: (page: number) => void;
  onTap: () => void;
  onLinkPress: (url: string) => void;
  onError: (error: unknown) => void;
}

export interface InversionViewProps {
  isInverted: boolean;
  children: ReactNode;
}

export interface BrightnessControl {
  /** Returns the screen's current level, from 0 to 1. */
  getLevel(): Promise<number>;
  overrideLevel(level: number): Promise<void>;
  /** Returns to the system's level. */
  restoreLevel(): Promise<void>;
}

export interface ScreenControl {
  setKeepAwake(isKeptAwake: boolean): Promise<void>;
  setPortraitLock(isLocked: boolean): Promise<void>;
}

/** What the Reader needs from the device. */
export interface ReaderPlatform {
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Fills its parent, and inverts the colors of its opaque children without remounting them. */
  InversionView: ComponentType<InversionViewProps>;
  brightness: BrightnessControl;
  screen: ScreenControl;
}
