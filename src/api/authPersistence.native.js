import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

export default getReactNativePersistence(createAsyncStorage('doubles-bracket-auth'));
