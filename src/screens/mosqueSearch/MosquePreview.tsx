import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Link2 from 'lucide-react-native/icons/link-2';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import type { MosqueDetails, MosqueSummary } from '../../../contract/mosque';
import { JumuahGroup } from '../../components/mosque/JumuahGroup';
import { TimeColumns } from '../../components/mosque/TimeColumns';
import { useTimezoneNote } from '../../components/mosque/useTimezoneNote';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { CardGroup } from '../../components/ui/CardGroup';
import { Dialog } from '../../components/ui/Dialog';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { getSalahName } from '../../i18n/salahName';
import { listIqamahEntries } from '../../mosque/iqamah';
import { mosqueDetailsAtom, scheduleAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useRuntime } from '../../state/runtimeContext';
import { useDistanceText } from './useDistanceText';
import { useRequest } from './useRequest';

function IqamahSummary({ details }: { details: MosqueDetails }) {
  const { t } = useTranslation();
  const timezoneNote = useTimezoneNote(details.timezone);
  const columns = listIqamahEntries(details, useRecoilValue(scheduleAtom).date)
    .filter(({ jumuah }) => !jumuah)
    .map(({ prayer, time }) => ({
      label: getSalahName(t, prayer),
      time,
    }));
  if (columns.length === 0) {
    return (
      <Banner icon={CalendarOff} message={t('mosque.iqamah.unpublished')} />
    );
  }
  return (
    <CardGroup
      title={t('mosque.iqamah.today')}
      footnote={timezoneNote}
      testID="preview-iqamah"
    >
      <TimeColumns columns={columns} timeVariant="heading" />
    </CardGroup>
  );
}

function PreviewNotes({ mosque }: { mosque: MosqueSummary }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const linkedMosque = useRecoilValue(mosqueDetailsAtom);
  const distanceText = useDistanceText(mosque);
  return (
    <View style={styles.notes}>
      <AppText variant="caption" weight="SemiBold" tone="secondary">
        {joinParts([distanceText, mosque.city])}
      </AppText>
      {linkedMosque && linkedMosque.id !== mosque.id && (
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {t('mosque.preview.replaces', { name: linkedMosque.name })}
        </AppText>
      )}
    </View>
  );
}

interface MosquePreviewProps {
  mosque: MosqueSummary;
  onClose(): void;
  onLinked(): void;
}

export function MosquePreview({
  mosque,
  onClose,
  onLinked,
}: MosquePreviewProps) {
  const { t } = useTranslation();
  const { client, linkMosque } = useRuntime().mosque;
  const { result, retryRequest } = useRequest(
    useCallback(() => client.fetchDetails(mosque.id), [client, mosque.id]),
  );
  const snapshot = result?.status === 'OK' ? result.value : null;

  function handleLink() {
    if (snapshot) {
      linkMosque(snapshot);
      onClose();
      onLinked();
    }
  }

  const actions = (
    <>
      <PreviewNotes mosque={mosque} />
      <Button
        label={t('mosque.preview.link')}
        icon={Link2}
        isDisabled={!snapshot}
        onPress={handleLink}
        testID="mosque-link"
      />
    </>
  );

  return (
    <Dialog
      title={mosque.name}
      onClose={onClose}
      actions={actions}
      testID="mosque-preview"
    >
      {!result && <SkeletonRows rowCount={3} />}
      {result && result.status !== 'OK' && (
        <Banner
          icon={CloudAlert}
          message={t(`mosque.preview.failures.${result.status}`)}
          action={{
            label: t('common.retry'),
            onPress: retryRequest,
            testID: 'mosque-preview-retry',
          }}
        />
      )}
      {snapshot && <IqamahSummary details={snapshot.details} />}
      {snapshot && (
        <JumuahGroup details={snapshot.details} timeVariant="heading" />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  notes: { flex: 1, minWidth: 160, alignSelf: 'center' },
});
