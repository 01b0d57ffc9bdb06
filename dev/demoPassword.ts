/** The admin password of the demo school and of every school that a test creates. */
export const DEMO_PASSWORD = 'kantin-demo';

/** A second valid password, for password changes, other schools and failed attempts. */
export const OTHER_PASSWORD = 'kantin-lain';
