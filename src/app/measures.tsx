export { MeasuresScreen as default } from '@/components/settings/MeasuresScreen';
