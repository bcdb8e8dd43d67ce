import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `refresh` whenever the screen is returned to. */
export function useRefreshOnFocus(refresh) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', refresh), [navigation, refresh]);
}
