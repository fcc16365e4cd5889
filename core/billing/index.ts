export type { Access, Appearance, AppearanceChoice } from './access';
export type { Billing, Entitlement, Product } from './billing';
