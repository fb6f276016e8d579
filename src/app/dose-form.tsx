export { DoseFormScreen as default } from '@/components/dose/DoseFormScreen';
