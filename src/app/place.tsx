export { PlaceScreen as default } from '@/components/shops/PlaceScreen';
