import {defineMessages, type IntlShape} from 'react-intl';
import type {MessageMap} from '../helpers/locale';
import type {
  BillingRequest,
  BillingRequestStatus,
} from '../store/entitlement/billingSlice';

type ResultMessages = Partial<MessageMap<BillingRequestStatus>>;

export const billingMessages = defineMessages({
  productName: {id: 'billing.productName', defaultMessage: 'Bothways Pro'},
  restore: {id: 'billing.restore', defaultMessage: 'Restore Purchases'},
  lapsed: {
    id: 'billing.lapsed',
    defaultMessage: 'Pro is paused until the store confirms it.',
  },
});

const sharedResultMessages: ResultMessages = defineMessages({
  restricted: {
    id: 'billing.restricted',
    defaultMessage:
      'In-app purchases are switched off on this phone. Allow them in Screen Time and try again.',
  },
});

const restoreResultMessages: ResultMessages = defineMessages({
  succeeded: {
    id: 'billing.restore.succeeded',
    defaultMessage: 'Your purchase is restored.',
  },
  cancelled: {
    id: 'billing.restore.cancelled',
    defaultMessage: 'Sign in to the store to restore your purchase.',
  },
  notOwned: {
    id: 'billing.restore.notOwned',
    defaultMessage:
      'Nothing to restore. Check that you are signed in to the account that bought Pro.',
  },
  timedOut: {
    id: 'billing.restore.timedOut',
    defaultMessage: 'The store is taking too long. Try again in a moment.',
  },
  offline: {
    id: 'billing.restore.offline',
    defaultMessage:
      'You are offline. We will restore your purchase when you reconnect.',
  },
  unreachable: {
    id: 'billing.restore.unreachable',
    defaultMessage: 'The store cannot be reached. Try again, or we will later.',
  },
  refused: {
    id: 'billing.restore.refused',
    defaultMessage: 'The store could not restore your purchase. Try again.',
  },
});

const purchaseResultMessages: ResultMessages = defineMessages({
  pending: {
    id: 'billing.purchase.pending',
    defaultMessage:
      'Your purchase is waiting for approval. Pro unlocks by itself once it goes through.',
  },
  cancelled: {
    id: 'billing.purchase.cancelled',
    defaultMessage: 'Purchase cancelled. You have not been charged.',
  },
  timedOut: {
    id: 'billing.purchase.timedOut',
    defaultMessage:
      'The store is taking too long. If your payment goes through, Pro unlocks by itself.',
  },
  offline: {
    id: 'billing.purchase.offline',
    defaultMessage:
      'You are offline. We will remind you to finish your purchase when you reconnect.',
  },
  unreachable: {
    id: 'billing.purchase.unreachable',
    defaultMessage:
      'The store cannot be reached. Check your connection and try again.',
  },
  refused: {
    id: 'billing.purchase.refused',
    defaultMessage:
      'The store could not complete your purchase. Check your payment details and try again.',
  },
});

/** Null while `request` runs, and after a purchase, which has its own toast. */
export function formatBillingResult(
  intl: IntlShape,
  {kind, status}: BillingRequest,
): string | null {
  const kindMessages =
    kind === 'purchase' ? purchaseResultMessages : restoreResultMessages;
  const message = kindMessages[status] ?? sharedResultMessages[status];
  return message ? intl.formatMessage(message) : null;
}

export const billingTemplates = defineMessages<{
  verificationDue: {days: number};
}>({
  verificationDue: {
    id: 'billing.verificationDue',
    defaultMessage:
      'Connect within {days, plural, one {# day} other {# days}} to keep Pro.',
  },
});
