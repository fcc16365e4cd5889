import type { Settings } from '../settings/settings';
import type { Entitlement } from './billing';

// The one place that decides what is unlocked. Whatever is not listed here is free.

export type Appearance = Pick<Settings, 'theme' | 'layout'>;
export type AppearanceChoice = Appearance[keyof Appearance];

const FOR_SUBSCRIBERS: readonly AppearanceChoice[] = ['green', 'blue', 'purple', 'board'];

/** The theme and layout to show, which after a lapse differ from the stored choices. */
export interface Access extends Appearance {
  readonly status: 'never' | 'active' | 'lapsed';
  readonly locked: readonly AppearanceChoice[];
  readonly entitlement: Entitlement | null;
}

/** A stored entitlement is trusted until it expires. */
function isActive({ isPro, expiresAt }: Entitlement, now: Date): boolean {
  return isPro && (expiresAt === null || now.getTime() < Date.parse(expiresAt));
}

export function decideAccess(
  { theme, layout }: Appearance,
  entitlement: Entitlement | null,
  now: Date,
): Access {
  const status = !entitlement ? 'never' : isActive(entitlement, now) ? 'active' : 'lapsed';
  const locked = status === 'active' ? [] : FOR_SUBSCRIBERS;
  return {
    status,
    locked,
    entitlement,
    theme: locked.includes(theme) ? 'coral' : theme,
    layout: locked.includes(layout) ? 'grid' : layout,
  };
}
