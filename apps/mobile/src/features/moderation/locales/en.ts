export const en = {
  terms: {
    title: 'Before your first post',
    respect: 'Treat other hikers with respect, and share only what’s yours to share.',
    prohibited: 'Harassment, hate, sexual content and spam aren’t tolerated.',
    enforcement: 'We review reports, remove what breaks these rules and may suspend its author.',
    read: 'Terms of use',
    accept: 'I agree',
  },
  report: {
    action: 'Report',
    title: 'Why are you reporting this?',
    confirmation: 'Thanks. We’ll review your report.',
    reasons: {
      spam: 'Spam or a scam',
      harassment: 'Harassment or hate',
      sexual: 'Sexual content',
      dangerous: 'Dangerous or illegal',
      other: 'Something else',
    },
  },
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'You won’t see their messages, photos or meetups, and they won’t be told. In a crew, you’ll still see their position and get their SOS.',
    confirm: 'Block',
  },
  blocked: {
    title: 'Blocked hikers',
    unblock: 'Unblock',
    explanation: 'Their messages, photos and meetups are hidden. Blocking never hides an SOS.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'To block or report someone, press and hold one of their messages.',
  },
} as const;
