import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';
import { loadOpenPicker, saveOpenPicker } from '../store/openPicker';

async function returnToPickerScreen(navigation) {
  const { route, ...request } = (await loadOpenPicker()) ?? {};
  if (!route) return;
  await saveOpenPicker(request);
  const { name, params } = route;
  const isTab = !navigation.getRootState().routeNames.includes(name);
  if (isTab) navigation.navigate('Tabs', { screen: name, params });
  else navigation.navigate(name, params);
}

/** Reopens, once, the screen whose picker was open when Android destroyed the app. */
export default function PickerRedirect() {
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (Platform.OS === 'android') returnToPickerScreen(navigation);
  }, [navigation]);

  return null;
}
