import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { useAsrSchoolOptions } from '../../components/location/calculationOptions';
import { AppText } from '../../components/ui/AppText';
import { SectionTitle } from '../../components/ui/CardGroup';
import { SegmentedPicker } from '../../components/ui/SegmentedPicker';
import { settingsAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';

/** On a phone it takes one line, which leaves room for the methods. */
export function AsrSchoolPicker() {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { settings } = useRuntime();
  const { asrSchool } = useRecoilValue(settingsAtom);
  const options = useAsrSchoolOptions();
  return (
    <View style={[styles.section, isCompact && styles.line]}>
      <SectionTitle>{t('location.asr.title')}</SectionTitle>
      <View style={styles.picker}>
        <SegmentedPicker
          title={t('location.asr.title')}
          options={options}
          value={asrSchool}
          onChange={value => settings.update({ asrSchool: value })}
          testID="asr-school"
        />
      </View>
      {!isCompact && (
        <AppText variant="caption" tone="secondary" style={styles.footnote}>
          {t(`location.asr.${asrSchool}.description`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  picker: { flexGrow: 1 },
  footnote: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
});
