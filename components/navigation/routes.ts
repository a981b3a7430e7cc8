import { router } from 'expo-router';

export function openBookDetail(bookId: string): void {
  router.navigate({ pathname: '/book/[bookId]', params: { bookId } });
}

/** Without `page`, the Reader resumes at the last page read. */
export function openReader(bookId: string, page?: number): void {
  router.navigate({ pathname: '/reader/[bookId]', params: page === undefined ? { bookId } : { bookId, page } });
}

type TabPath = '/' | '/library' | '/search' | '/my-books';

/** Shows a tab, closing any screens that are stacked above the tabs. */
export function openTab(pathname: TabPath, params?: Record<string, string>): void {
  if (router.canDismiss()) router.dismissTo({ pathname, params });
  else router.navigate({ pathname, params });
}

/** Goes back, or to Home when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
