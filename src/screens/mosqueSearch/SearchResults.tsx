import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mosque from 'lucide-react-native/icons/mosque';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { ScrollColumn } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { StateMessage } from '../../components/ui/StateMessage';
import { isConnectedAtom } from '../../state/atoms';
import { useTheme } from '../../theme/ThemeProvider';
import { MosqueList } from './MosqueList';
import type { MosqueSearch } from './useMosqueSearch';

function SearchFailure({
  isRefused,
  onRetry,
}: {
  isRefused?: boolean;
  onRetry?(): void;
}) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={isRefused ? CloudAlert : CloudOff}
      title={t(
        isRefused
          ? 'mosque.search.refusedTitle'
          : 'mosque.search.unreachableTitle',
      )}
      message={t('mosque.search.failureMessage')}
      action={
        onRetry && {
          label: t('common.retry'),
          onPress: onRetry,
          testID: 'mosque-search-retry',
        }
      }
      testID="mosque-search-failure"
    />
  );
}

function SearchPrompt({ searchNearby }: Pick<MosqueSearch, 'searchNearby'>) {
  const { t } = useTranslation();
  // On a phone the search bar has room only for the icon of "Near me".
  const action =
    useTheme().isCompact && searchNearby
      ? { label: t('mosque.search.nearMe'), onPress: searchNearby }
      : undefined;
  return (
    <StateMessage
      icon={Mosque}
      title={t('mosque.search.startTitle')}
      message={t('mosque.search.startMessage')}
      action={action}
    />
  );
}

interface SearchResultsProps {
  search: MosqueSearch;
  onLinked(): void;
}

export function SearchResults({ search, onLinked }: SearchResultsProps) {
  const { t } = useTranslation();
  const isConnected = useRecoilValue(isConnectedAtom);
  const { result } = search;

  if (search.isIdle) {
    return isConnected ? (
      <SearchPrompt searchNearby={search.searchNearby} />
    ) : (
      <SearchFailure />
    );
  }
  if (!result) {
    return (
      <ScrollColumn>
        <SkeletonRows rowCount={4} />
      </ScrollColumn>
    );
  }
  if (result.status !== 'OK') {
    return (
      <SearchFailure
        isRefused={result.status === 'REFUSED'}
        onRetry={search.retryRequest}
      />
    );
  }
  if (result.value.length === 0) {
    return (
      <StateMessage
        icon={SearchX}
        title={t('mosque.search.emptyTitle')}
        message={t(
          search.isNearby
            ? 'mosque.search.emptyNearbyMessage'
            : 'mosque.search.emptyMessage',
        )}
        action={{
          label: t('common.clear'),
          onPress: () => search.changeText(''),
        }}
        testID="mosque-search-empty"
      />
    );
  }
  return <MosqueList mosques={result.value} onLinked={onLinked} />;
}
