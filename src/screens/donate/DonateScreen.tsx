import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useRecoilValue } from 'recoil';
import type { MosqueDetails } from '../../../contract/mosque';
import { EmptyMosqueContent } from '../../components/mosque/EmptyMosqueContent';
import { NotLinkedMessage } from '../../components/mosque/NotLinkedMessage';
import { SidePanelLayout } from '../../components/mosque/SidePanelLayout';
import { SyncBanner } from '../../components/mosque/SyncBanner';
import { Banner } from '../../components/ui/Banner';
import { CardGroup } from '../../components/ui/CardGroup';
import { Screen, ScrollColumn } from '../../components/ui/Screen';
import { listDonationLinks } from '../../mosque/donations';
import { mosqueDetailsAtom } from '../../state/atoms';
import { DonationRow } from './DonationRow';

function DonationList({ details }: { details: MosqueDetails }) {
  const { t } = useTranslation();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const links = listDonationLinks(details);

  function openPage(url: string) {
    setFailedUrl(null);
    // A tablet in a kiosk or child profile can lack a browser.
    Linking.openURL(url).catch(() => setFailedUrl(url));
  }

  if (links.length === 0) {
    return (
      <EmptyMosqueContent
        icon={HeartHandshake}
        title={t('mosque.donate.emptyTitle')}
        message={t('mosque.donate.emptyMessage')}
      />
    );
  }
  return (
    <SidePanelLayout
      phase="night"
      title={details.name}
      message={t('mosque.donate.message')}
    >
      {failedUrl !== null && (
        <Banner
          icon={CircleAlert}
          surface="dangerTinted"
          message={`${t('mosque.donate.openFailed')}\n${failedUrl}`}
          testID="donate-failure"
        />
      )}
      <ScrollColumn>
        <SyncBanner offlineMessage={t('mosque.donate.offline')} />
        <CardGroup footnote={t('mosque.donate.footnote')}>
          {links.map((link, index) => (
            <DonationRow
              key={index}
              link={link}
              onPress={() => openPage(link.url)}
              testID={`donation-${index}`}
            />
          ))}
        </CardGroup>
      </ScrollColumn>
    </SidePanelLayout>
  );
}

export function DonateScreen() {
  const { t } = useTranslation();
  const details = useRecoilValue(mosqueDetailsAtom);
  return (
    <Screen title={t('mosque.donate.title')} testID="donate-screen">
      {details ? <DonationList details={details} /> : <NotLinkedMessage />}
    </Screen>
  );
}
