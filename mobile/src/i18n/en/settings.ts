export const settings = {
  title: 'Settings',
  editProfile: 'Edit profile',
  nameOnly: 'Guest account',
  statistics: {
    events_one: 'Event',
    events_other: 'Events',
    shared: 'Shared',
    hearts_one: 'Heart',
    hearts_other: 'Hearts',
  },
  email: {
    addTitle: 'Add your e-mail',
    addMessage: 'Without one, your albums open only on this device.',
    confirmTitle: 'Confirm your e-mail',
    confirmMessage: 'It takes one code, and proves that this account is yours.',
    row: 'E-mail address',
  },
  privacy: {
    title: 'Privacy',
    ownItems: 'My photos',
    ownItemsDescription: 'See or delete everything you shared',
  },
  account: { title: 'Account' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Nothing more is sent from this device until you sign in again.',
    nameOnlyMessage:
      'You have no e-mail address here, so you can never sign in again or delete what you shared. Add an e-mail first to keep your account.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your photos, videos, messages, tags and films are removed from every album, for everyone and for good. Events that you host pass to another member. What is on your own device stays.',
    confirm: 'Delete everything',
  },
  profile: {
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    removeTitle: 'Remove your photo?',
    removeMessage: 'The other guests will see your initial instead.',
    photoPending: 'Your new photo is being checked. It appears in a moment.',
    photoBlocked: 'That photo cannot be used. Please choose another.',
  },
};
