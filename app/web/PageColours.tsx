import { useLayoutEffect } from 'react';
import { useTheme } from '../src/theme';

/** Gives the theme to what the browser draws for itself: scroll bars, focus rings and its own toolbar. */
export function PageColours(): null {
  const { dark, colours } = useTheme();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = dark ? 'dark' : 'light';
    style.setProperty('--page', colours.page);
    style.setProperty('--action', colours.action);
    style.setProperty('--pressed', colours.pressed);
    document
      .querySelector('meta[name=theme-color]')
      ?.setAttribute('content', colours.page);
  }, [dark, colours]);
  return null;
}
