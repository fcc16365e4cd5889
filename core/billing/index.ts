export type { Access, Appearance } from './access';
export type { Product } from './billing';
