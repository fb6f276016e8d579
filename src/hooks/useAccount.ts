import { selectAccount } from '@/redux/accountSlice';
import { useAppSelector } from './store';

/** Null for a guest, and after the session has lapsed. */
export const useAccount = () => useAppSelector(selectAccount);
