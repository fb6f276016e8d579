export { RateScreen as default } from '@/components/rate/RateScreen';
