import { Platform } from 'react-native';

/** What a person would call this device in a list of where they are signed in. */
export function deviceName(): string {
  if (Platform.OS !== 'android') {
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  }
  const { Manufacturer: maker, Model: model } = Platform.constants;
  if (model.toLowerCase().startsWith(maker.toLowerCase())) return model;
  return `${maker.charAt(0).toUpperCase()}${maker.slice(1)} ${model}`;
}
