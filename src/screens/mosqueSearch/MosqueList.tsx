import Check from 'lucide-react-native/icons/check';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRecoilValue } from 'recoil';
import type { MosqueSummary } from '../../../contract/mosque';
import { CardGroup } from '../../components/ui/CardGroup';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollColumn } from '../../components/ui/Screen';
import { mosqueDetailsAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MosquePreview } from './MosquePreview';
import { useDistanceText } from './useDistanceText';

function MosqueRow({
  mosque,
  onPress,
}: {
  mosque: MosqueSummary;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const { isCompact } = useTheme();
  const distanceText = useDistanceText(mosque);
  const isLinked = useRecoilValue(mosqueDetailsAtom)?.id === mosque.id;
  return (
    <ListRow
      title={mosque.name}
      isUserText
      subtitle={joinParts([
        mosque.city,
        isLinked && t('mosque.preview.linked'),
      ])}
      value={distanceText}
      leading={
        <IconTile
          icon={isLinked ? Check : MoonStar}
          surface={isLinked ? 'primary' : 'tinted'}
          size={isCompact ? 36 : 46}
        />
      }
      onPress={onPress}
      testID={`mosque-result-${mosque.id}`}
    />
  );
}

interface MosqueListProps {
  mosques: MosqueSummary[];
  onLinked(): void;
}

export function MosqueList({ mosques, onLinked }: MosqueListProps) {
  const [selectedMosque, setSelectedMosque] = useState<MosqueSummary | null>(
    null,
  );
  return (
    <ScrollColumn testID="mosque-results">
      <CardGroup>
        {mosques.map(mosque => (
          <MosqueRow
            key={mosque.id}
            mosque={mosque}
            onPress={() => {
              Keyboard.dismiss();
              setSelectedMosque(mosque);
            }}
          />
        ))}
      </CardGroup>
      {selectedMosque && (
        <MosquePreview
          mosque={selectedMosque}
          onClose={() => setSelectedMosque(null)}
          onLinked={onLinked}
        />
      )}
    </ScrollColumn>
  );
}
