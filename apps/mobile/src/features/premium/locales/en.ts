export const en = {
  name: 'Premium',
  unlimited: 'Unlimited',
  alwaysFree: 'Recording, search, offline maps and SOS are always free.',
  renewalTerms:
    'Your {{store}} account is charged each period unless you cancel there at least 24 hours before renewal.',
  restore: 'Restore purchases',
  stores: { apple: 'App Store', google: 'Google Play' },
  features: {
    plant: {
      name: 'Plant scans',
      benefit: 'Name what you find',
      freeLimit: 'Free: {{limit}} a day',
      limitReached: 'You’ve used today’s {{limit}} free scans',
      remaining: '{{remainingCount}} of {{limit}} free scans left today',
    },
    preview3d: {
      name: '3D previews',
      benefit: 'Fly the trail first',
      freeLimit: 'Free: {{limit}} a month',
      limitReached: 'You’ve used this month’s {{limit}} free previews',
      remaining: '{{remainingCount}} of {{limit}} free previews left',
    },
    ar: {
      name: 'AR finder',
      benefit: 'Know every peak in view',
      freeLimit: 'Free: {{limit}} tries',
      limitReached: 'You’ve used your {{limit}} free AR tries',
      remaining: '{{remainingCount}} of {{limit}} free tries left',
    },
  },
  limit: {
    resetsAt: 'They come back on {{time}}.',
    neverResets: 'Free tries don’t come back.',
  },
  offer: {
    title: 'Hike without limits',
    message: 'Scan, preview and look around as often as you like, on every mountain.',
    summary: 'Unlimited plant scans, 3D and AR',
    renewal: 'Renews automatically. Cancel anytime.',
    subscribe: {
      day_one: 'Subscribe for {{price}} a day',
      day_other: 'Subscribe for {{price}} every {{count}} days',
      week_one: 'Subscribe for {{price}} a week',
      week_other: 'Subscribe for {{price}} every {{count}} weeks',
      month_one: 'Subscribe for {{price}} a month',
      month_other: 'Subscribe for {{price}} every {{count}} months',
      year_one: 'Subscribe for {{price}} a year',
      year_other: 'Subscribe for {{price}} every {{count}} years',
    },
    offline: 'You can subscribe or restore once you have a signal.',
    unavailable:
      'We couldn’t get the price. Check that you’re signed in to your {{store}} account.',
  },
  member: {
    title: 'Enjoy every trail',
    active: 'Premium is active',
    renewsOn: 'Renews on {{date}}',
    endsOn: 'Ends on {{date}} and won’t renew',
    paidUntil: 'Paid until {{date}}',
    manage: 'Manage subscription',
    otherStore: 'Manage it in the {{store}} account that you subscribed with.',
  },
  outcomes: {
    pending: {
      title: 'Waiting for payment',
      message:
        'Your purchase needs approval or payment first. Premium starts by itself once that’s done.',
    },
    unconfirmed: {
      title: 'Your purchase is safe',
      message:
        'We couldn’t confirm it just now. There’s no need to pay again: we’ll keep trying each time you open the app.',
    },
    otherAccount: {
      title: 'Used by another account',
      message:
        'This subscription belongs to another Hiking Map GPS account. Sign in with the e-mail address you subscribed with.',
    },
    refused: {
      title: 'We couldn’t verify the purchase',
      message:
        'Try Restore purchases. If you were charged, you can ask for a refund from your {{store}} account.',
    },
    notFound: {
      title: 'No subscription found',
      message: 'This {{store}} account has no active Premium subscription.',
    },
    failed: {
      title: 'That didn’t go through',
      message: 'Check your connection and your {{store}} account, then try again.',
    },
  },
} as const;
