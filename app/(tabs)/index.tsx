export { HomeScreen as default } from '@/components/catalog/home/HomeScreen';
