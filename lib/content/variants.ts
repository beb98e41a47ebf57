/** Returns a key that is equal only for the items of one variant group. */
export function getVariantKey(item: { id: string; variantGroupId?: string }): string {
  return item.variantGroupId ?? item.id;
}
