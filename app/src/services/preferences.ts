import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('preferences');

export function readPreference(name: string): Promise<string | null> {
  return storage.getItem(name);
}

export function writePreference(name: string, value: string): Promise<void> {
  return storage.setItem(name, value);
}
