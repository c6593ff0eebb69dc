export const camera = {
  close: 'Close camera',
  flip: 'Flip camera',
  flash: { off: 'Flash off', auto: 'Flash automatic', on: 'Flash on' },
  modeGroup: 'Camera mode',
  mode: { photo: 'Photo', video: 'Video' },
  shutter: { photo: 'Take photo', video: 'Start recording', recording: 'Stop recording' },
  lastShot: 'Open your last shot',
  destination: {
    live: 'Goes to {{title}}',
    wifi: 'Goes to {{title}} over Wi-Fi',
    upcoming: 'The event has not started. Shots stay on this phone.',
    ended: 'The event has ended. Shots stay on this phone.',
  },
  muted: 'Recording without sound: microphone access is off.',
  notInLibrary: 'Saved in Everyroll, but not in your photos. You can save it from Uploads.',
  captureFailed: 'That shot could not be saved. Check your free space and try again.',
  permission: {
    title: 'Camera access is off',
    message: 'Allow the camera to shoot straight into the album, or add photos you already took.',
  },
  failure: {
    title: 'The camera did not start',
    message: 'Another app may be using it. You can still add photos you already took.',
  },
  allow: 'Allow camera',
  addInstead: 'Add photos instead',
};
