export { MyBooksScreen as default } from '@/components/my-books/MyBooksScreen';
