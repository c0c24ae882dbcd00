export const pro = {
  title: 'Fivebar Pro',
  tagline: 'Pay once. Yours for life.',
  atCounterLimit: 'You have used all 5 free counters.',
  benefits: {
    counters: {
      title: 'Unlimited counters',
      description: 'Go past the 5 free ones',
    },
    statistics: {
      title: 'Statistics',
      description: 'Charts, trends and full history',
    },
    archive: {
      title: 'Archive',
      description: 'Put counters away and keep their history',
    },
    backup: {
      title: 'Export and import',
      description: 'Back up, or move to a new phone',
    },
    noAds: { title: 'No ads', description: 'Just your counters' },
  },
  loadingPrice: 'Getting the price',
  buy: 'Buy for {{price}}',
  buying: 'Waiting for the store',
  restore: 'Restore purchase',
  restored: 'Pro is restored',
  notices: {
    unavailable: {
      title: 'Store unavailable, try later',
      message: 'Check your connection. Your counters work without one.',
    },
    pending: {
      title: 'Purchase pending',
      message: 'Pro turns on as soon as the store confirms your payment.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You have not been charged.',
    },
    error: {
      title: 'That didn’t go through',
      message: 'Try again. If you were charged, Restore purchase turns Pro on.',
    },
    notOwned: {
      title: 'No purchase found',
      message: 'Sign in to the store account that bought Pro, then try again.',
    },
  },
  successTitle: 'You have Fivebar\u00a0Pro',
  successMessage: 'Thank you. Everything is unlocked for life.',
  upgrade: 'Upgrade to Pro',
  freeCountersUsed: '{{used}} of {{limit}} free counters used',
  active: 'Pro active',
  activeMessage: 'Thank you for supporting Fivebar',
  ad: {
    label: 'Ad: Fivebar Pro',
    message: 'Ad · Pay once, count without limits',
    action: 'See Pro',
  },
};
