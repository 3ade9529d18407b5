import { MIN_PASSWORD_LENGTH, PAGE_PATHS } from '@coach/core/api';
import type { FormField, Page } from './send-page';

const EMAIL_FIELD: FormField = {
  name: 'email',
  label: 'E-mail',
  type: 'email',
  autocomplete: 'email',
};

// Relative, so that it works when a proxy serves the server under a path.
const FORGOT_PASSWORD_HREF = `.${PAGE_PATHS.forgotPassword}`;

export const PAGES = {
  forgotPassword: {
    title: 'Reset your password',
    paragraphs: ["Enter your account's address and we'll send you a link."],
    form: { fields: [EMAIL_FIELD], submitLabel: 'Send link' },
  },
  linkSent: {
    title: 'Check your e-mail',
    paragraphs: ['If that address has an account, a link is on its way.'],
  },
  resetPassword: {
    title: 'Choose a new password',
    paragraphs: [
      `It needs ${MIN_PASSWORD_LENGTH} characters or more. Saving it signs you out on every device.`,
    ],
    form: {
      fields: [
        { name: 'password', label: 'New password', type: 'password', autocomplete: 'new-password' },
      ],
      submitLabel: 'Save password',
    },
  },
  linkExpired: {
    title: 'This link no longer works',
    paragraphs: ['It has expired, has been used, or was replaced by a newer one.'],
    link: { href: FORGOT_PASSWORD_HREF, label: 'Ask for a new link' },
  },
  passwordChanged: {
    title: 'Password changed',
    paragraphs: ['Open the app and sign in with your new password.'],
  },
  deleteAccount: {
    title: 'Delete your account',
    paragraphs: [
      'This removes your name, address, settings and anything you flagged from our server at once. It cannot be undone.',
      'Your tastings and progress are kept only on your phone. To erase them too, open the app afterwards or uninstall it.',
    ],
    form: {
      fields: [
        EMAIL_FIELD,
        { name: 'password', label: 'Password', type: 'password', autocomplete: 'current-password' },
      ],
      submitLabel: 'Delete my account',
    },
    link: { href: FORGOT_PASSWORD_HREF, label: 'Forgot your password?' },
  },
  accountDeleted: {
    title: 'Account deleted',
    paragraphs: ['To erase the tastings and progress on your phone, open the app or uninstall it.'],
  },
  failure: { title: "That didn't work", paragraphs: [] },
} satisfies Record<string, Page>;
