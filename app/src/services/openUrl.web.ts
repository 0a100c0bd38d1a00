import type * as Phone from './openUrl';

export const openUrl: typeof Phone.openUrl = async url => {
  // A new tab for tel:, sms: or mailto: would be left behind, empty.
  if (/^https?:/i.test(url)) window.open(url, '_blank', 'noreferrer');
  else window.location.assign(url);
};
