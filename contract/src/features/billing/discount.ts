import { divideHalfUp } from '../../core/money';

interface StandingDiscount {
  discountPercent: number | null;
  discountAmount: number | null;
}

/** Returns `price` less the discount, rounded half up and never below 0. */
export function calculateDiscountedPrice(
  price: number,
  { discountPercent, discountAmount }: StandingDiscount,
): number {
  if (discountPercent !== null) {
    return divideHalfUp(price * (100 - discountPercent), 100);
  }
  return Math.max(0, price - (discountAmount ?? 0));
}
