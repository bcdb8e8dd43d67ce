import { getReactNativePersistence } from 'firebase/auth';
import { credentialStorage } from '../device/credentialStorage';

export const authPersistence = getReactNativePersistence(credentialStorage);
