// eslint-disable-next-line import/named -- Only the package's react-native entry point exports it.
import { getReactNativePersistence } from 'firebase/auth';
import { secureStorage } from '../device/secureStorage';

export const authPersistence = getReactNativePersistence(secureStorage);
