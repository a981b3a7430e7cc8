import { openTab } from '@/components/navigation/routes';

export function openDownloads(): void {
  openTab('/my-books', { segment: 'downloaded' });
}
