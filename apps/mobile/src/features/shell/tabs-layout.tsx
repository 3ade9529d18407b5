import { Tabs } from 'expo-router/js-tabs';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Grape from 'lucide-react-native/icons/grape';
import House from 'lucide-react-native/icons/house';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Icon } from '../../ui/icon';
import { usePalette } from '../../ui/theme';
import { ErrorScreen } from './error-screen';

// On by default only on phones. Without it, a browser lays out and paints the hidden tabs too.
enableScreens();

const TAB_BAR_HEIGHT = 60;
/** A fifth of the narrowest phone. It lets a label use its tab's padding too. */
const MIN_LABEL_WIDTH = 64;

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'theory', title: 'Theory', icon: BookOpen },
  { name: 'practice', title: 'Practice', icon: Grape },
  { name: 'archive', title: 'Archive', icon: Archive },
  { name: 'analytics', title: 'Analytics', icon: ChartLine },
];

export function TabsLayout() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      unstable_screenErrorBoundary={ErrorScreen}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        // Five labels fit only at this size; as in the system's tab bars, they do not scale.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 13,
          lineHeight: 17,
          minWidth: MIN_LABEL_WIDTH,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon glyph={icon} colour={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
