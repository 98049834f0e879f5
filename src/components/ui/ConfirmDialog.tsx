import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that deletes data. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button
            surface="neutral"
            label={t('common.cancel')}
            onPress={onCancel}
            testID="dialog-cancel"
          />
          <Button
            surface="danger"
            label={confirmLabel}
            onPress={onConfirm}
            testID="dialog-confirm"
          />
        </>
      }
    >
      <AppText tone="secondary">{message}</AppText>
    </Dialog>
  );
}
