import AsyncStorage from '@react-native-async-storage/async-storage';

/** Resolves to every key and value in AsyncStorage as one string, to search for leftovers. */
export async function readStoredText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}
