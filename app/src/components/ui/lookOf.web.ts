import type { CSSProperties } from 'react';
import { unstable_createElement as element } from 'react-native-web';

interface Look {
  className?: string;
  style?: CSSProperties;
}

/** A run of styles, and the longer runs that begin with it. */
interface Run {
  look?: Look;
  longer?: WeakMap<object, Run>;
}

const NO_STYLES: Run = {};

function follow(run: Run, style: unknown): Run {
  if (!style) return run;
  if (Array.isArray(style)) return style.reduce(follow, run);
  run.longer ??= new WeakMap();
  let next = run.longer.get(style);
  if (!next) run.longer.set(style, (next = {}));
  return next;
}

/** The attributes that a `style` comes to. A screen repeats the same few, so each is worked out once. */
export function lookOf(style: unknown): Look {
  const run = follow(NO_STYLES, style);
  return (run.look ??= element('div', { style }).props as Look);
}
