import type { TransactionKind, TransactionOutcome } from '@/store/membershipSlice';

export interface TransactionProblem {
  title: string;
  message: string;
}

/** An outcome with no entry, such as a cancelled purchase, shows no message. */
export const TRANSACTION_PROBLEMS: Record<
  TransactionKind,
  Partial<Record<TransactionOutcome, TransactionProblem>>
> = {
  purchase: {
    unreachable: {
      title: "The store didn't answer",
      message: "Your plan hasn't changed. Check your connection and try again.",
    },
    refused: {
      title: "The purchase didn't go through",
      message: "Your plan hasn't changed. Check the payment details in your store account and try again.",
    },
  },
  restore: {
    unreachable: {
      title: "The store didn't answer",
      message: 'Your purchases are safe. Check your connection and try again.',
    },
    refused: {
      title: "Your purchases couldn't be restored",
      message: "Check that you're signed in to the store and try again.",
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'This store account has no active plan. If you used another account, sign in to it and try again.',
    },
  },
};
