export { LinkScreen as default } from '@/components/share/LinkScreen';
