export { TypeScreen as default } from '@/components/community/TypeScreen';
