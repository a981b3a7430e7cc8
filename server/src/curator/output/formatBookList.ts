import type { BookRecord } from '../../catalog/catalogTables';
import { formatDate } from '../spreadsheet/dates';
import { formatTable } from './formatTable';

export function formatBookList(books: BookRecord[]): string {
  if (books.length === 0) return 'The library has no books yet. Add some with the "publish" command.';

  // The title is last, because a terminal reorders the cells that follow right-to-left text.
  const header = ['Id', 'Status', 'Version', 'Pages', 'Added', 'Language', 'Title'];
  const rows = books.map((book) => {
    const { id, version, pageCount, addedAt, language, title } = book;
    return [id, describeStatus(book), version, pageCount, formatDate(addedAt), language, title];
  });
  return formatTable([header, ...rows]).join('\n');
}

function describeStatus({ isPublished, textStatus }: BookRecord): string {
  if (!isPublished) return 'unpublished';
  return textStatus === 'searchable' ? 'published' : 'published, not searchable';
}
