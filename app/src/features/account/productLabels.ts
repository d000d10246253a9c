import {
  PRODUCT_CHECK_COUNTS,
  type Account,
  type ProductId,
} from '@akin/protocol';
import moment from 'moment';

export const PRODUCT_NAMES: Record<ProductId, string> = {
  pack10: `${PRODUCT_CHECK_COUNTS.pack10} checks`,
  pack50: `${PRODUCT_CHECK_COUNTS.pack50} checks`,
  creator: 'Creator',
  studio: 'Studio',
};

/** Describes what happens when the current period of the account's plan ends. */
export function describeRenewal({
  plan,
  nextPlan,
  planRenewsAt,
  planEndsAt,
}: Account): string {
  const date = moment(planRenewsAt ?? planEndsAt).format('D MMMM');
  if (nextPlan === null) {
    return `Ends ${date}`;
  }
  return nextPlan === plan
    ? `Renews ${date}`
    : `Changes to ${PRODUCT_NAMES[nextPlan]} on ${date}`;
}

/** True when the account's plan will be replaced by another at its renewal. */
export function hasScheduledChange({ plan, nextPlan }: Account): boolean {
  return nextPlan !== null && nextPlan !== plan;
}
