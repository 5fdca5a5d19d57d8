import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';

import { commonStrings } from '@/shared/strings/common';

export const tabDefinitions = [
  { routeName: 'index', label: commonStrings.tabs.gallery, icon: LayoutGrid },
  { routeName: 'timeline', label: commonStrings.tabs.timeline, icon: CalendarDays },
  { routeName: 'people', label: commonStrings.tabs.people, icon: UsersRound },
  { routeName: 'search', label: commonStrings.tabs.search, icon: Search },
  { routeName: 'settings', label: commonStrings.tabs.settings, icon: Settings },
];
