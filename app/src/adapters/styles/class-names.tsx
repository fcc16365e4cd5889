import type { ComponentType, ReactNode } from 'react';

import { services } from './unistyles-internals';

// metro.config.js puts these two in place of Unistyles' own, in a browser.

/** A number for each style that a sheet has given out. */
const numbers = new WeakMap<object, number>();
let count = 0;

export function numbered(style: object): object {
  numbers.set(style, ++count);
  return style;
}

/** Unistyles keeps the rule of each current through a resize or a change of theme. */
const classes = new Map<string, object>();

/** One class for the styles that come from sheets. Any other stays on the element, and wins. */
export function getClassName(style: unknown, forChild = false): [object, object[]] | undefined {
  if (!style) return undefined;
  const fromSheets: object[] = [];
  const inline: object[] = [];
  let key = String(forChild);
  for (const part of [style].flat(Infinity) as (object | false | undefined)[]) {
    if (!part) continue;
    const number = numbers.get(part);
    (number ? fromSheets : inline).push(part);
    if (number) key += ` ${number}`;
  }
  let className = classes.get(key);
  if (!className) {
    const { hash, injectedClassName } = services().shadowRegistry.addStyles(fromSheets, forChild);
    classes.set(key, (className = { $$css: true, hash, injectedClassName }));
  }
  return [className, inline];
}

const STYLE_PROPS = ['style', 'contentContainerStyle', 'columnWrapperStyle'];

type Props = Record<string, unknown>;

export function createUnistylesElement(Component: ComponentType<Props>): ComponentType<Props> {
  return function Styled(props: Props): ReactNode {
    'use no memo';
    const styled = { ...props };
    for (const name of STYLE_PROPS) if (props[name]) styled[name] = getClassName(props[name]);
    return <Component {...styled} />;
  };
}
