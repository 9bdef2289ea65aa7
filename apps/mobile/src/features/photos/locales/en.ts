export const en = {
  photo: 'Photo',
  notLoaded: '{{label}}, not downloaded yet',
  viewer: {
    title: 'Photo viewer',
    position: '{{number}} of {{photoCount}}',
    previous: 'Previous photo',
    next: 'Next photo',
    originalNotLoaded: 'Couldn’t download the full-size photo.',
  },
  chooser: {
    title: 'Add photos',
    camera: 'Take a photo',
    library: 'Choose from library',
    errors: {
      permissionDenied: 'Allow camera access in your phone’s settings to take a photo.',
      cameraUnavailable: 'The camera isn’t available. Choose a photo from your library instead.',
      unreadable: 'That photo couldn’t be opened. Try another one.',
    },
  },
} as const;
