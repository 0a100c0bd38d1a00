import { Platform } from 'react-native';
import { openUrl } from './openUrl';

const MAP_SEARCH = Platform.select({
  android: 'geo:0,0?q=',
  ios: 'https://maps.apple.com/?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

export function call(phone: string): Promise<void> {
  return open(`tel:${dialled(phone)}`, "This device can't make calls.");
}

export function text(phone: string): Promise<void> {
  return open(`sms:${dialled(phone)}`, "This device can't send texts.");
}

export function email(address: string): Promise<void> {
  const to = address.split('@').map(encodeURIComponent).join('@');
  return open(`mailto:${to}`, 'This device has no mail app.');
}

export function openInMaps(address: string): Promise<void> {
  return open(
    MAP_SEARCH + encodeURIComponent(address),
    'This device has no maps app.',
  );
}

/** Opens a web page or a calendar feed. Any other link is refused, since people type them. */
export async function openLink(url: string): Promise<void> {
  if (!/^(https?|webcal):\/\//i.test(url)) {
    throw new Error('That is not a web address.');
  }
  await open(url, 'This device has no app for that link.');
}

/** The first number in what was typed: "ext 12" or a second number must not be dialled with it. */
function dialled(phone: string): string {
  const [number = ''] = /\+?\d[\d\s().\-–]*/.exec(phone) ?? [];
  return number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

async function open(url: string, failure: string): Promise<void> {
  try {
    await openUrl(url);
  } catch (cause) {
    throw new Error(failure, { cause });
  }
}
