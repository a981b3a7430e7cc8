export { BookDetailScreen as default } from '@/components/catalog/detail/BookDetailScreen';
