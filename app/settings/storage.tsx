export { StorageScreen as default } from '@/components/downloads/storage/StorageScreen';
