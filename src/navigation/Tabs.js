import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AppointmentsPage } from '../pages/appointments/AppointmentsPage';
import { ContactsPage } from '../pages/contacts/ContactsPage';
import { MedicinesPage } from '../pages/medicines/MedicinesPage';
import { MorePage } from '../pages/more/MorePage';
import { TodayPage } from '../pages/today/TodayPage';
import { ROUTES } from '../routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: ROUTES.TODAY, icon: 'white-balance-sunny', page: TodayPage },
  { name: ROUTES.MEDICINES, icon: 'pill', page: MedicinesPage },
  { name: ROUTES.APPOINTMENTS, icon: 'calendar-month', page: AppointmentsPage },
  { name: ROUTES.CONTACTS, icon: 'account-group', page: ContactsPage },
  { name: ROUTES.MORE, icon: 'dots-horizontal', page: MorePage },
];

const renderTabBar = ({ state, navigation }) => (
  <TabBar tabs={TABS} currentIndex={state.index} onSelect={navigation.navigate} />
);

export const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {TABS.map(({ name, page }) => (
      <Tab.Screen key={name} name={name} component={page} />
    ))}
  </Tab.Navigator>
);
