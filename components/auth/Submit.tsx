import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import type { AuthFailure } from '@/types/auth.types';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'look'> {
  form: { failure?: AuthFailure; isBusy: boolean; submit: () => void };
}

/** A form's button, under any refusal that belongs to no one field. */
export function Submit({ form: { failure, isBusy, submit }, ...button }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {failure && failure !== 'unreachable' && (
        <Notice kind="error" message={t(`auth.failures.${failure}`)} />
      )}
      <Button {...button} busy={isBusy} onPress={submit} />
    </>
  );
}
