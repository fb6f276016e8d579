export { MyReportsScreen as default } from '@/components/community/MyReportsScreen';
