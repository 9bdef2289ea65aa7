export const en = {
  noVoice: {
    title: {
      ko: 'This phone has no Korean voice',
      en: 'This phone has no English voice',
      ja: 'This phone has no Japanese voice',
    },
    installMessage: 'Once installed, it reads aloud without a signal.',
    settingsMessage: 'Add one in your phone’s settings, under Accessibility, then try again.',
    install: 'Install voice',
  },
  failed: {
    title: 'The phone couldn’t read aloud',
    message: 'Check in your phone’s text-to-speech settings that the voice is downloaded.',
  },
};
