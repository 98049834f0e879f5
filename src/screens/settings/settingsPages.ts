import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ComponentType } from 'react';
import type { IconGlyph } from '../../components/ui/Icon';
import type { SettingsPageId } from '../../navigation/routes';
import { AboutPage } from './pages/AboutPage';
import { AdhanPage } from './pages/AdhanPage';
import { AlertsPage } from './pages/AlertsPage';
import { DisplayPage } from './pages/DisplayPage';
import { HijriPage } from './pages/HijriPage';
import { LanguagePage } from './pages/LanguagePage';
import { LocationPage } from './pages/LocationPage';
import { MosquePage } from './pages/MosquePage';
import {
  useAboutSummary,
  useAdhanSummary,
  useAlertsSummary,
  useDisplaySummary,
  useHijriSummary,
  useLanguageSummary,
  useLocationSummary,
  useMosqueSummary,
  type PageSummary,
} from './pageSummaries';

export interface SettingsPage {
  /** Also the key of the page's title under `settings.pages`. */
  id: SettingsPageId;
  icon: IconGlyph;
  useSummary(): PageSummary;
  Content: ComponentType;
}

/** Both the index and the pages come from this list, in this order. */
export const SETTINGS_PAGES: [SettingsPage, ...SettingsPage[]] = [
  {
    id: 'location',
    icon: MapPin,
    useSummary: useLocationSummary,
    Content: LocationPage,
  },
  {
    id: 'adhan',
    icon: Volume2,
    useSummary: useAdhanSummary,
    Content: AdhanPage,
  },
  {
    id: 'alerts',
    icon: Bell,
    useSummary: useAlertsSummary,
    Content: AlertsPage,
  },
  {
    id: 'display',
    icon: Palette,
    useSummary: useDisplaySummary,
    Content: DisplayPage,
  },
  {
    id: 'hijri',
    icon: Calendar,
    useSummary: useHijriSummary,
    Content: HijriPage,
  },
  {
    id: 'mosque',
    icon: MoonStar,
    useSummary: useMosqueSummary,
    Content: MosquePage,
  },
  {
    id: 'language',
    icon: Languages,
    useSummary: useLanguageSummary,
    Content: LanguagePage,
  },
  {
    id: 'about',
    icon: ShieldCheck,
    useSummary: useAboutSummary,
    Content: AboutPage,
  },
];
