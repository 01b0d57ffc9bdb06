export const auth = {
  title: 'Admin Unlock',
  heading: 'For the admin only',
  explanation: 'Enter the admin password to continue.',
  adminPassword: 'Admin password',
  unlock: 'Unlock',
  lockedOutTitle: 'Too many wrong tries',
  lockedOutMessage_one: 'Try again in {{count}} second.',
  lockedOutMessage_other: 'Try again in {{count}} seconds.',
};
