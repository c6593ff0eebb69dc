export const device = {
  notificationChannel: 'Album alerts and reminders',
  dateTimeButton: {
    date: '{{label}}, date, {{value}}',
    time: '{{label}}, time, {{value}}',
  },
};
