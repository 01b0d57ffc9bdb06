import type {TFunction} from 'i18next';
import type {Student} from '../../models/entities';

interface NewCardOffer {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** The text of the `ConfirmSheet` that offers to print after a card has stopped working. */
export function getNewCardOffer(t: TFunction, {name}: Student): NewCardOffer {
  return {
    title: t('students.newCard.title'),
    message: t('students.newCard.message', {name}),
    confirmLabel: t('students.printCard'),
    cancelLabel: t('students.later'),
  };
}
