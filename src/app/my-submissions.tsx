export { MySubmissionsScreen as default } from '@/components/community/MySubmissionsScreen';
