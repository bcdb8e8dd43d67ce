import { getReactNativePersistence } from 'firebase/auth';
import { secureStorage } from '../device/secureStorage';

export const authPersistence = getReactNativePersistence(secureStorage);
