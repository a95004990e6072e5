import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { failureOf } from '@/core/account';
import type { AuthFailure } from '@/types/auth.types';

interface Options<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  send: (values: Values) => Promise<unknown>;
  /** The field that each refusal is shown beside. Any other becomes the form's `failure`. */
  blame?: Partial<Record<AuthFailure, Path<Values>>>;
  onUnconfirmed?: (values: Values) => void;
}

/** A form that sends an account request: refusals show inline, and a lost connection as a toast. */
export function useAccountForm<Values extends FieldValues>({
  defaultValues,
  send,
  blame,
  onUnconfirmed,
}: Options<Values>) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus, reset, formState } = useForm({ defaultValues });
  const [failure, setFailure] = useState<AuthFailure>();
  // The keyboard's send key still works while the button is busy.
  const isSending = useRef(false);

  function explain(cause: AuthFailure, values: Values) {
    const message = t(`auth.failures.${cause}`);
    const field = blame?.[cause];
    if (cause === 'emailUnconfirmed' && onUnconfirmed) return onUnconfirmed(values);
    if (field) return setError(field, { message }, { shouldFocus: true });
    if (cause === 'unreachable') Toast.show({ type: 'error', text1: message });
    setFailure(cause);
  }

  async function submit() {
    if (isSending.current) return;
    isSending.current = true;
    setFailure(undefined);
    await handleSubmit((values) =>
      send(values).catch((error: unknown) => explain(failureOf(error), values)),
    )();
    isSending.current = false;
  }

  return { control, setFocus, reset, failure, isBusy: formState.isSubmitting, submit: () => void submit() };
}
