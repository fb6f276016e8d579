export { DoseScreen as default } from '@/components/dose/DoseScreen';
