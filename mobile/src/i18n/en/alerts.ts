export const alerts = {
  title: 'Alerts',
  buttonWithUnread_one: 'Alerts, {{count, number}} new',
  buttonWithUnread_other: 'Alerts, {{count, number}} new',
  details: '{{time}} · {{eventTitle}}',
  emptyTitle: 'All quiet',
  emptyMessage: 'You’ll hear here when new photos arrive or a film is ready.',
  kinds: {
    'new-media_one': '{{count, number}} new photo or video',
    'new-media_other': '{{count, number}} new photos and videos',
    'media-blocked': 'The safety check held something back',
    'review-requested': 'A guest asks you to review a photo or video',
    'review-allowed': 'A host let your photo or video into the album',
    'review-rejected': 'A host kept your photo or video out of the album',
    'report-received': 'A guest reported something',
    'recap-ready': 'The highlight film is ready',
    'personal-recap-ready': 'Your own film is ready',
    'album-public': 'The album is now public. You can keep your photos out',
  },
  settings: {
    section: 'Notifications',
    title: 'Notify me',
    description: 'New photos, at most every 15 minutes for each event',
    denied:
      'Notifications are off for Everyroll in your phone’s settings. Everything else still works.',
  },
};
