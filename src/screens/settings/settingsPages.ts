import Languages from 'lucide-react-native/icons/languages';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ComponentType } from 'react';
import type { IconGlyph } from '../../components/ui/Icon';
import type { SettingsPageId } from '../../navigation/routes';
import { LanguagePage } from './pages/LanguagePage';
import { MosquePage } from './pages/MosquePage';
import {
  useLanguageSummary,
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
];
