export { BrewScreen as default } from '@/components/brew/BrewScreen';
