import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { confirmDiscard } from '../ui';

/** Asks before a screen with an edited form is left. Navigating from the form's `onSubmit` is not asked about. */
export function useDiscardGuard<Values extends FieldValues>(
  control: Control<Values, unknown, FieldValues>,
): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
