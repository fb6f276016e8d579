export { redirectSystemPath } from '@/redux/services/sharing/redirectSystemPath';
