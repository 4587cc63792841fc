import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '../constants/theme';
import { useSession } from '../hooks';
import { useRequestBadgeCount } from '../hooks/requests';
import { HomeScreen } from '../screens/home/HomeScreen';
import { RequestsScreen } from '../screens/requests/list/RequestsScreen';
import { OpenShiftsScreen } from '../screens/requests/openShifts/OpenShiftsScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { StaffListScreen } from '../screens/staff/list/StaffListScreen';

const TAB_BAR_HEIGHT = 62;
const MAX_BADGE_COUNT = 99;

const TABS = {
  Home: { component: HomeScreen, icon: 'home' },
  Roster: { component: RosterScreen, icon: 'calendar-month' },
  OpenShiftsTab: { component: OpenShiftsScreen, icon: 'hand-back-right' },
  Requests: { component: RequestsScreen, icon: 'inbox-full' },
  Staff: { component: StaffListScreen, icon: 'account-group' },
  More: { component: MoreScreen, icon: 'view-grid' },
};
const WORKER_TAB_NAMES = ['Home', 'Roster', 'OpenShiftsTab', 'Requests', 'More'];
const SUPERVISOR_TAB_NAMES = ['Home', 'Roster', 'Requests', 'Staff', 'More'];

const Tab = createBottomTabNavigator();

function IconPill({ icon, focused, color }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, focused && { backgroundColor: colors.primaryContainer }]}>
      <Icon source={focused ? icon : `${icon}-outline`} size={24} color={color} />
    </View>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isSupervisor } = useSession();
  const requestCount = useRequestBadgeCount();

  function getTabOptions(tabName) {
    const label = t(`tabs.${tabName}`);
    const count = tabName === 'Requests' ? requestCount : 0;
    return {
      title: label,
      tabBarButtonTestID: `tab-${tabName}`,
      tabBarAccessibilityLabel: count > 0 ? t('tabs.labelWithBadge', { label, count }) : label,
      tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count || undefined,
      tabBarIcon: (iconProps) => <IconPill icon={TABS[tabName].icon} {...iconProps} />,
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        // Five labels cannot grow; iOS shows a large copy on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIconStyle: styles.pill,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.badge, { color: colors.onError }],
      }}
    >
      {(isSupervisor ? SUPERVISOR_TAB_NAMES : WORKER_TAB_NAMES).map((tabName) => (
        <Tab.Screen
          key={tabName}
          name={tabName}
          component={TABS[tabName].component}
          options={getTabOptions(tabName)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  // The negative margin cancels the button's padding, so "Open shifts" fits at 320 points.
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '500',
    marginTop: 2,
    marginHorizontal: -5,
    maxWidth: 96,
  },
  badge: { end: 4, top: -2, fontSize: 11, fontWeight: '700' },
});
