export { SuggestPlaceScreen as default } from '@/components/shops/form/SuggestPlaceScreen';
