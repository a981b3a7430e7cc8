import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { LocalBook } from '@/lib/downloads/localBook';

export function useShareBook(): (localBook: LocalBook) => void {
  const { sharing } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ book, pdfUri }: LocalBook) => sharing.sharePdf(book.title, pdfUri),
  });

  // Copying a large file takes a moment, during which a second tap would delete the copy.
  return (localBook) => {
    if (!isPending) mutate(localBook);
  };
}
