import * as z from 'zod/mini';

export const productSchema = z.object({
  id: z.string(),
  period: z.enum(['year', 'month']),
  displayPrice: z.string(),
  /** The plan starts with a free trial, for those who may have one. */
  trial: z.boolean(),
});

export type Product = Readonly<z.infer<typeof productSchema>>;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.nullable(z.string()),
  expiresAt: z.nullable(z.iso.datetime()),
  lastVerifiedAt: z.iso.datetime(),
});

export type Entitlement = Readonly<z.infer<typeof entitlementSchema>>;

/** Where subscriptions are bought. Null means that there has never been one. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
}
