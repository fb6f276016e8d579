export { ReviewPlaceScreen as default } from '@/components/shops/form/ReviewPlaceScreen';
