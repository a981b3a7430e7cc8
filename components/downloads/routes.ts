import { router } from 'expo-router';

import { openTab } from '@/components/navigation/routes';

export function openDownloads(): void {
  openTab('/my-books', { segment: 'downloaded' });
}

export function openStorage(): void {
  router.navigate('/settings/storage');
}
