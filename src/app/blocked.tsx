export { BlockedScreen as default } from '@/components/community/BlockedScreen';
