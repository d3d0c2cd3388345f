import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { FormError } from './FormError';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  loading?: boolean;
  error?: unknown;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  danger,
  loading,
  error,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      <Text color="secondary">{message}</Text>
      <FormError error={error} />
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </Sheet>
  );
}
