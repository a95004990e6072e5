import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmSheet } from './Sheet';

interface Props {
  label: string;
  name: string;
  warning: string;
  onDelete: () => void;
}

export function DeleteButton({ label, name, warning, onDelete }: Props) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  function confirm() {
    setAsking(false);
    onDelete();
  }
  return (
    <>
      <Button look="danger" icon="trash-2" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('common.deleteQuestion', { name })}
          message={warning}
          confirmLabel={t('common.delete')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
