import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {ServiceContext} from '../services/serviceContext';
import type {Action} from './useAction';
import {useWriteAction} from './useWriteAction';

/**
 * Validates `form` and passes its output to `write`. Validation is asynchronous, so it runs inside
 * the action, where a second tap is already ignored.
 */
export function useFormAction<Values extends FieldValues, Output, Args extends unknown[]>(
  form: UseFormReturn<Values, unknown, Output>,
  write: (context: ServiceContext, output: Output, ...args: Args) => Promise<void>,
): Action<Args> {
  return useWriteAction(async (context, ...args: Args) => {
    await form.handleSubmit(output => {
      // KeyboardAvoidingView ignores a keyboard that is already open when the next screen mounts.
      Keyboard.dismiss();
      return write(context, output, ...args);
    })();
  });
}
