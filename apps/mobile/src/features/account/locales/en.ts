export const en = {
  unknownDevice: 'Phone',
  lastUsedOn: 'Last used {{date}}',
  passkeys: {
    title: 'Passkeys',
    summary: 'Sign in with your face or fingerprint',
    signIn: 'Sign in with a passkey',
    offer: 'Sign in faster next time.',
    offerAction: 'Add passkey',
    emptyTitle: 'Sign in without a code',
    explanation:
      'A passkey signs you in with your face, fingerprint or screen lock. If you lose it, you can still get a code by e-mail.',
    unsupported: 'This phone can’t use passkeys. You can always sign in with an e-mail code.',
    add: 'Add a passkey',
    addedOn: 'Added {{date}}',
    remove: 'Delete the passkey of {{deviceName}}',
    removeTitle: 'Delete this passkey?',
    removeMessage:
      'It will no longer sign you in. You can also remove it from your password manager.',
    notFoundTitle: 'No passkey for your account',
    notFoundMessage: 'Continue with e-mail, then add a passkey in Settings.',
    results: {
      added: 'Passkey added.',
      alreadyRegistered: 'This phone already has your passkey.',
      unavailable: 'Set up a screen lock and a password manager on this phone first.',
    },
  },
  devices: {
    title: 'Signed-in devices',
    explanation:
      'Lost a phone, or don’t recognize one? Sign it out here, and delete its passkey too.',
    current: 'This phone',
    signOut: 'Sign out',
    signOutTitle: 'Sign out {{deviceName}}?',
    signOutMessage:
      'It stops backing up hikes, sharing its position and getting alerts until it signs in again.',
  },
  deletion: {
    title: 'Delete account',
    introduction: 'This can’t be undone. To keep your hikes, export them from Records first.',
    access: {
      title: 'You’re signed out at once',
      message:
        'Your data is cleared from this phone now, and from your other signed-in phones when they next connect.',
    },
    data: {
      title: 'Your data is erased',
      message:
        'Hikes, plants, photos, videos, messages and badges leave our server within 30 days.',
    },
    groups: {
      title: 'You leave your groups',
      message: 'A crew you lead passes to another member. Meetups you host are canceled.',
    },
    billingTitle: 'Cancel Premium separately',
    billingMessage: 'If you subscribe, billing continues until you cancel in the store.',
    billingAction: 'Manage',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'The account {{email}} and everything in it will be gone for good.',
    confirmAction: 'Delete for good',
    doneTitle: 'Your account is deleted',
    doneMessage:
      'Your data leaves our server within 30 days. If you subscribed, remember to cancel in the store.',
  },
  deletedElsewhere: {
    title: 'Account deleted',
    review: 'Review',
    message:
      'This account is no longer on our server. This phone may have the only copy of your hikes, so nothing is erased until you choose.',
    export: 'Export hikes',
    erase: 'Erase from this phone',
    confirmTitle: 'Erase this account’s data?',
    confirmMessage:
      'Its hikes, plants and photos will be gone for good. Export what you want to keep first.',
    doneMessage:
      'It’s no longer on our server, so its data is now cleared from this phone too. If you subscribed, remember to cancel in the store.',
  },
} as const;
