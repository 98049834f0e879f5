import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/ui/Banner';

/** For a dialog's `actions`, where it stays in view however far the content has scrolled. */
export function DialogError(bannerProps: { message: string; testID?: string }) {
  return (
    <Banner
      icon={TriangleAlert}
      surface="dangerTinted"
      style={styles.banner}
      {...bannerProps}
    />
  );
}

const styles = StyleSheet.create({ banner: { flex: 1 } });
