import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { useRuntime } from '../../../state/runtimeContext';

export function ResetGroup() {
  const { t } = useTranslation();
  const { resetAllData } = useRuntime();
  const [dialog, setDialog] = useState<'CONFIRMATION' | 'FAILURE' | null>(null);
  const closeDialog = () => setDialog(null);

  // On success, onboarding replaces this screen.
  function startReset() {
    closeDialog();
    resetAllData().catch(() => setDialog('FAILURE'));
  }

  return (
    <>
      <CardGroup>
        <ListRow
          title={t('settings.reset.label')}
          subtitle={t('settings.reset.hint')}
          tone="danger"
          leading={
            <IconTile icon={RotateCcw} surface="dangerTinted" size={40} />
          }
          onPress={() => setDialog('CONFIRMATION')}
          testID="reset-all-data"
        />
      </CardGroup>
      {dialog === 'CONFIRMATION' && (
        <ConfirmDialog
          title={t('settings.reset.title')}
          message={t('settings.reset.message')}
          confirmLabel={t('settings.reset.confirm')}
          onConfirm={startReset}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'FAILURE' && (
        <ConfirmDialog
          title={t('settings.reset.failure.title')}
          message={t('settings.reset.failure.message')}
          confirmLabel={t('common.retry')}
          onConfirm={startReset}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
