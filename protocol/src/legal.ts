import { PRODUCT_CHECK_COUNTS } from './products';

/** One topic of a legal text. The app and the server's web pages show the same clauses. */
export interface LegalClause {
  readonly topic: string;
  readonly text: string;
}

export const PRIVACY_CLAUSES: readonly LegalClause[] = [
  {
    topic: 'Comparing',
    text: 'Both songs are analysed on your phone. Nothing is uploaded, and Akin has no advertising or analytics.',
  },
  {
    topic: 'Naming',
    text: 'With your consent, a short fingerprint and the length of the song are sent. They are not linked to your account or kept.',
  },
  {
    topic: 'Catalogue',
    text: 'With your consent, one song is uploaded for one search. It is deleted as soon as the search ends. The list of results stays with your account.',
  },
  {
    topic: 'Account',
    text: 'We keep your email address, your store receipts and your balance. Apple or Google takes the payment, so we never see your card.',
  },
  {
    topic: 'Deleting',
    text: '“Delete my data” removes your account and its history. We keep only an anonymous marker for each receipt, so that it cannot be used twice.',
  },
];

export const TERMS_CLAUSES: readonly LegalClause[] = [
  {
    topic: 'Checks',
    text: 'Comparing two songs is free. A catalogue search costs one check, which is returned if the search fails.',
  },
  {
    topic: 'Packs',
    text: `Packs of ${PRODUCT_CHECK_COUNTS.pack10} or ${PRODUCT_CHECK_COUNTS.pack50} checks are paid for once and never expire.`,
  },
  {
    topic: 'Plans',
    text: `Creator gives ${PRODUCT_CHECK_COUNTS.creator} checks a month and Studio gives ${PRODUCT_CHECK_COUNTS.studio}. They are spent before pack checks and do not carry over.`,
  },
  {
    topic: 'Renewal',
    text: 'Your store account is charged each month until you cancel in the store, at least 24 hours before the renewal date. Deleting the app or your account does not cancel a plan.',
  },
  {
    topic: 'Refunds',
    text: 'Apple or Google decides on refunds. A refund removes the unspent checks of that purchase.',
  },
];
