import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CardGroup } from '../../../components/ui/CardGroup';
import { Dialog } from '../../../components/ui/Dialog';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { useFormatter } from '../../../state/LocaleProvider';
import { DialogError } from '../DialogError';
import { formatLicense, LICENSE_URLS, type Credit } from './credits';

function CreditDialog({
  credit,
  onClose,
}: {
  credit: Credit;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const licenseUrl = LICENSE_URLS[credit.license];

  const getLinkProps = (url: string) => ({
    subtitle: decodeURI(url).replace(/^https:\/\/|\/$/g, ''),
    trailing: (
      <Icon glyph={ExternalLink} size={20} tone="accent" isDirectional />
    ),
    onPress() {
      setHasOpenFailed(false);
      Linking.openURL(url).catch(() => setHasOpenFailed(true));
    },
  });

  return (
    <Dialog
      title={credit.title}
      onClose={onClose}
      actions={
        hasOpenFailed && (
          <DialogError message={t('settings.about.credit.openFailed')} />
        )
      }
      testID="credit-dialog"
    >
      <CardGroup>
        <ListRow
          title={t('settings.about.credit.author')}
          subtitle={credit.author}
        />
        <ListRow
          title={t('settings.about.credit.license', {
            name: formatLicense(credit.license),
          })}
          {...(licenseUrl && getLinkProps(licenseUrl))}
        />
        {credit.changes !== undefined && (
          <ListRow
            title={t('settings.about.credit.changes')}
            subtitle={credit.changes}
          />
        )}
        <ListRow
          title={t('settings.about.credit.origin')}
          {...getLinkProps(credit.originUrl)}
          testID="credit-origin"
        />
      </CardGroup>
    </Dialog>
  );
}

export function CreditGroup({
  title,
  credits,
}: {
  title: string;
  credits: Credit[];
}) {
  const { joinParts } = useFormatter();
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <>
      <CardGroup title={title}>
        {credits.map(credit => (
          <ListRow
            key={credit.originUrl}
            title={credit.title}
            subtitle={joinParts([
              credit.author !== credit.title && credit.author,
              formatLicense(credit.license),
            ])}
            onPress={() => setOpenCredit(credit)}
            testID={`credit-${credit.author}`}
          />
        ))}
      </CardGroup>
      {openCredit && (
        <CreditDialog credit={openCredit} onClose={() => setOpenCredit(null)} />
      )}
    </>
  );
}
