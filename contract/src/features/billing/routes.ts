export const billingErrors = {
  nothing_to_pay: 409,
  refund_exceeds_credit: 409,
  payment_already_refunded: 409,
} as const;

export const billingRoutes = {};
