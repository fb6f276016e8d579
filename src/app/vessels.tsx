export { VesselsScreen as default } from '@/components/settings/VesselsScreen';
