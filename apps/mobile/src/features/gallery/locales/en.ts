export const en = {
  proofPhotos: 'Proof photos',
  arPhotos: 'Your AR photos',
  photo: 'Photo {{number}}',
  retryBackup: 'Try the backup again',
  backup: { sent: 'Backed up', pending: 'Waiting to back up', rejected: 'Backup failed' },
  deletion: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    message: 'It’s removed from all your phones. Copies you’ve already shared aren’t affected.',
  },
} as const;
