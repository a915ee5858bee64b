import { FREE_THREAD_LIMIT } from '@weft/domain';

export const RENEWAL_TERMS =
  'Your store account is charged when you subscribe, or when a free trial ends. Pro renews automatically unless you cancel under Subscriptions in your store account at least 24 hours before the trial or period ends.';

export const TERMS_SECTIONS = [
  {
    title: 'Your journal is yours',
    text: 'You own everything you write and every photo you add. Weft has no accounts and no servers, so we can’t read your journal, and we can’t recover it. Turn on sync or make backups to keep a second copy.',
  },
  {
    title: 'The free plan',
    text: `Journalling, moods, the calendar and up to ${FREE_THREAD_LIMIT} threads are free, with no time limit.`,
  },
  {
    title: 'Paying for Pro',
    text: `Pro is a subscription sold by the App Store or Google Play, at the price shown before you buy. ${RENEWAL_TERMS} Deleting the app doesn’t cancel it. The store handles refunds.`,
  },
  {
    title: 'If Pro ends',
    text: 'Nothing is deleted. You can still read all your threads and add entries to them. Your theme, font and mood pack go back to the standard ones, and return if you subscribe again.',
  },
  {
    title: 'Suggestions, summaries and insights',
    text: 'These are worked out automatically on your device and can be wrong. They are there to help you reflect, and are not medical advice.',
  },
  {
    title: 'Using Weft',
    text: 'Weft is licensed to you under the standard terms of the store you got it from, and is provided as it is. Nothing here limits your rights as a consumer.',
  },
];
