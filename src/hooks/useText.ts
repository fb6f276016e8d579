import { selectTranslator } from '@/redux/settingsSlice';
import { useAppSelector } from './store';

export const useText = () => useAppSelector(selectTranslator);
