import { useNavigation } from 'expo-router';
import type { usePreventRemove as onPhones } from 'expo-router/react-navigation';
import { useEffect } from 'react';

/** The router's hook also holds a phone's back gesture, for which it redraws every navigator. */
export const usePreventRemove: typeof onPhones = (isPrevented, onPrevented) => {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isPrevented) return;
    return navigation.addListener('beforeRemove', (event) => {
      event.preventDefault();
      onPrevented(event);
    });
  }, [isPrevented, navigation, onPrevented]);
};
