import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';
import type {DatePickerProps} from '../../../src/platform/types';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker(props: DatePickerProps): ReactElement {
  const {day, minimumDay, maximumDay, onSelect, onDismiss} = props;
  return createPortal(
    <dialog ref={showDialog} className="controls" aria-label="Date picker" onCancel={onDismiss}>
      <form action={form => onSelect(String(form.get('day')))}>
        <label>
          Date
          <input
            name="day"
            type="date"
            defaultValue={day}
            min={minimumDay}
            max={maximumDay}
            required
          />
        </label>
        <button>OK</button>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
