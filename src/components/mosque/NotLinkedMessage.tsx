import { useNavigation } from '@react-navigation/native';
import Mosque from 'lucide-react-native/icons/mosque';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../ui/StateMessage';

export function NotLinkedMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon={Mosque}
      title={t('mosque.notLinked')}
      message={t('mosque.intro.message')}
      action={{
        label: t('mosque.search.title'),
        onPress: () => navigation.navigate('MosqueSearch'),
        testID: 'mosque-find',
      }}
    />
  );
}
