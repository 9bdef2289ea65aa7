export const en = {
  contact: 'Operator and contact',
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Your safety',
        paragraphs: [
          'Maps, trails, times, weather and wildfire risk are estimates and may be wrong or out of date. Check local conditions and official guidance. You decide where and when to hike.',
          'SOS alerts your crew, not rescue services. Alerts and positions need a signal and may arrive late or not at all. In an emergency, call the local emergency number.',
          'Plant results are for reference only. Never use them to decide whether a plant is safe to eat or touch.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Your messages, photos, meetups and hikes remain yours. You allow us to store them and show them to the people you share them with.',
          'We do not tolerate objectionable content or abusive behavior: harassment, threats, hate, sexual or violent content, anything that exploits children, spam, fraud, illegal content, or other people’s private information or work without their permission.',
          'You can report a post, block its author, or delete your own post from its menu. We review reports and may remove content or an account that breaks these rules.',
        ],
      },
      {
        heading: 'Premium',
        paragraphs: [
          'Premium removes the limits on plant scans, 3D previews and the AR finder for one account. The App Store or Google Play charges the price shown, and renews the subscription until you cancel it there, at least 24 hours before the next period. Refunds follow that store’s rules.',
        ],
      },
      {
        heading: 'Ending your account',
        paragraphs: [
          'You can delete your account at any time in Settings or with the link below. That does not cancel a subscription.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'What we store, and why',
        paragraphs: [
          'To run your account: your e-mail address, display name, language, units and time zone, the public keys of your passkeys, and the model and notification token of each signed-in phone.',
          'To back up your hikes: their GPS tracks, times, figures, summits and videos, and the mission progress and badges that follow from them.',
          'To keep your photos and plants: the photos you scan or upload, without their GPS tags, and your plant collection. Plants are identified on our own server.',
          'To run crews and meetups: your memberships, requests, messages, shared photos and hikes, reports and blocks. While you share your position with a crew, your latest position and battery level. An SOS or position alert includes your coordinates.',
          'To provide Premium: your count of free uses, and the store’s identifier and expiry date of your subscription. We never receive payment details.',
        ],
      },
      {
        heading: 'Who can see it',
        paragraphs: [
          'Your hikes and plants are private until you share them. Your position is visible only to your current crew. Other hikers see your display name and what you post where they take part, and any hiker can see a meetup that you host. Rankings list you only if you turn that on. The operator reviews reported content.',
          'Our mail provider delivers your codes. Apple and Google deliver notifications, including their text and the coordinates in an SOS, handle payments, and supply the base map. MET Norway receives from our server the approximate place of a forecast, without your identity.',
          'The app has no advertising and no analytics, and we do not sell your data. The server’s own logs hold no positions, codes or sign-in tokens.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Your position is deleted when you leave a crew or the crew ends. Everything else stays until you delete it or your account. Deleting your account ends access at once and removes your data from the server within 30 days. A route that you set for a crew stays with that crew, without your name. We keep only a one-way hash of the account’s ID, so that your other phones can learn of the deletion.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'You can export your hikes as GPX files, edit or delete them, stop sharing your position, and withdraw any permission in your phone’s settings. For anything else about your data, write to the contact below.',
        ],
      },
    ],
  },
  deletion: {
    title: 'Delete your account',
    consequences: [
      'This signs you out everywhere at once. Your hikes, plants, photos, videos, messages and badges are removed from the server within 30 days, and can’t be brought back. A signed-in phone clears its copy when it next connects. On any other phone, uninstall the app.',
      'It does not cancel Premium. Cancel your subscription in the App Store or Google Play, or billing continues.',
    ],
    emailLabel: 'E-mail address of the account',
    sendCode: 'Send a confirmation code',
    codeSent: 'We sent a code to this address. Enter it to delete the account.',
    codeLabel: 'Confirmation code',
    confirm: 'Delete my account for good',
    deleted:
      'Your account is deleted, and its data will be removed within 30 days. If you have Premium, cancel it in the App Store or Google Play.',
    noAccount: 'No account uses this address, so there was nothing to delete.',
    errors: {
      invalidRequest: 'Enter an address like name@example.com.',
      signInCodeInvalid: 'That code isn’t right. Check the latest e-mail.',
      signInCodeExpired: 'That code no longer works. Ask for a new one.',
      rateLimited: 'Too many tries. Wait a little, then try again.',
      unavailable: 'We couldn’t send the e-mail. Please try again in a moment.',
    },
  },
};
