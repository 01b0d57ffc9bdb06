import type {Student} from './entities';

/** Identifies version 1 of the card payload format. */
export const CARD_PREFIX = 'KP1.';

export interface StudentCard {
  student: Student;
  /** The text of the QR code. */
  payload: string;
}
