import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Calligraphy } from './Calligraphy';

const HADITH_NUMBER = 614;
const DUA_ARABIC =
  'اللَّهُمَّ رَبَّ هَذِهِ الدَّعْوَةِ التَّامَّةِ، وَالصَّلَاةِ الْقَائِمَةِ،\nآتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ، وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ';

/** The dua after the adhan, as in Sahih al-Bukhari 614. */
export function DuaText({ scale }: { scale: number }) {
  const { t } = useTranslation();
  return (
    <View style={{ maxWidth: 1180 * scale, gap: 22 * scale }} testID="dua-text">
      <Calligraphy size={60 * scale} tone="sky">
        {DUA_ARABIC}
      </Calligraphy>
      <AppText size={32 * scale} tone="sky" isCentered>
        {t('alerts.duaMeaning')}
      </AppText>
      <AppText size={24 * scale} weight="SemiBold" tone="sky" isCentered>
        {t('alerts.duaSource', { number: HADITH_NUMBER })}
      </AppText>
    </View>
  );
}
