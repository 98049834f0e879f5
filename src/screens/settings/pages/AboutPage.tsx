import HandHeart from 'lucide-react-native/icons/hand-heart';
import Languages from 'lucide-react-native/icons/languages';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { CRESCENT_ELONGATION_DEG } from '../../../components/sky/Moon';
import { CardGroup } from '../../../components/ui/CardGroup';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { useRuntime } from '../../../state/runtimeContext';
import { CreditGroup } from '../about/CreditGroup';
import {
  FONT_CREDITS,
  listPlaceCredits,
  listRecordingCredits,
} from '../about/credits';
import { ResetGroup } from '../about/ResetGroup';
import { SkyHeader } from '../SkyHeader';

const PRIVACY_TOPICS = [
  { id: 'device', icon: ShieldCheck },
  { id: 'lookups', icon: Search },
  { id: 'mosque', icon: HandHeart },
] as const;

export function AboutPage() {
  const { t } = useTranslation();
  // The version keeps Western digits: its dots would read as Arabic-Indic zeros.
  const { version } = useRuntime().services.build;
  return (
    <>
      <CardGroup>
        <SkyHeader
          title={t('common.appName')}
          subtitle={t('settings.about.version', { version })}
          moonElongationDeg={CRESCENT_ELONGATION_DEG}
        />
      </CardGroup>
      <CardGroup title={t('settings.about.privacy.title')}>
        {PRIVACY_TOPICS.map(({ id, icon }) => (
          <ListRow
            key={id}
            title={t(`settings.about.privacy.${id}.title`)}
            subtitle={t(`settings.about.privacy.${id}.message`)}
            leading={<IconTile icon={icon} size={40} />}
          />
        ))}
      </CardGroup>
      <ResetGroup />
      <CreditGroup
        title={t('settings.about.recordings')}
        credits={listRecordingCredits(t)}
      />
      <CreditGroup
        title={t('settings.about.places')}
        credits={listPlaceCredits(t)}
      />
      <CreditGroup title={t('settings.about.fonts')} credits={FONT_CREDITS} />
      <CardGroup>
        <ListRow
          title={t('settings.about.translations.title')}
          subtitle={t('settings.about.translations.message')}
          leading={<IconTile icon={Languages} size={40} />}
          testID="translations-note"
        />
      </CardGroup>
    </>
  );
}
