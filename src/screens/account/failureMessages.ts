import type { FailureCode } from '../../services/account';

export const FAILURE_MESSAGES: Record<FailureCode, string> = {
  unreachable: 'Divo could not connect. Check your internet connection, then try again.',
  serverError: 'The service is having trouble. Please try again in a few minutes.',
  deviceError: 'Divo could not save on this phone. Check that it has free space, then try again.',
  unauthenticated:
    'Your sign-in has ended, perhaps after a change of password or phone. Your events are safe.',
  deletionStarted: 'This account is partly deleted. Choose “Delete account” to finish.',
  invalidCredentials: 'That e-mail address and password do not match. Check them and try again.',
  invalidEmail: 'That e-mail address does not look right. Check it and try again.',
  emailInUse: 'That e-mail address already has an account. Sign in instead.',
  weakPassword: 'That password is too easy to guess. Choose a longer one, with letters and numbers.',
  tooManyAttempts: 'There have been too many attempts. Wait a few minutes, then try again.',
  userDisabled: 'This account has been disabled. Your events are still on this phone.',
  userMismatch: 'That address now belongs to a new account. Sign out first, then sign in to it.',
};
