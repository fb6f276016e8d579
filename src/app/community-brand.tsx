export { BrandScreen as default } from '@/components/community/BrandScreen';
