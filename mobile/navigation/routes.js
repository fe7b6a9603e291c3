import AbsenceScreen from '../screens/AbsenceScreen';
import AddBridgeScreen from '../screens/AddBridgeScreen';
import BridgeSettingsScreen from '../screens/BridgeSettingsScreen';
import BridgeUpdateScreen from '../screens/BridgeUpdateScreen';
import CitySearchScreen from '../screens/CitySearchScreen';
import ConsumptionScreen from '../screens/ConsumptionScreen';
import DeviceEditScreen from '../screens/DeviceEditScreen';
import DeviceScreen from '../screens/DeviceScreen';
import GuideScreen from '../screens/GuideScreen';
import GuidesScreen from '../screens/GuidesScreen';
import HomeScreen from '../screens/HomeScreen';
import IndoorAirScreen from '../screens/IndoorAirScreen';
import NotificationSettingsScreen from '../screens/NotificationSettingsScreen';
import NotificationsScreen from '../screens/NotificationsScreen';
import PasskeysScreen from '../screens/PasskeysScreen';
import RoomConsumptionScreen from '../screens/RoomConsumptionScreen';
import RoomEditScreen from '../screens/RoomEditScreen';
import RoomScreen from '../screens/RoomScreen';
import ScheduleScreen from '../screens/ScheduleScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInCodeScreen from '../screens/SignInCodeScreen';
import SignInScreen from '../screens/SignInScreen';
import SiteRenameScreen from '../screens/SiteRenameScreen';
import SiteSettingsScreen from '../screens/SiteSettingsScreen';
import SitesScreen from '../screens/SitesScreen';
import TimeZoneSearchScreen from '../screens/TimeZoneSearchScreen';

// The first route of each list is the one that opens first.

export const SIGNED_OUT_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignInCode', component: SignInCodeScreen },
];

export const SIGNED_IN_ROUTES = [
  { name: 'Home', component: HomeScreen },
  { name: 'Room', component: RoomScreen },
  { name: 'RoomEdit', component: RoomEditScreen },
  { name: 'Schedule', component: ScheduleScreen },
  { name: 'Device', component: DeviceScreen },
  { name: 'DeviceEdit', component: DeviceEditScreen },
  { name: 'Sites', component: SitesScreen },
  { name: 'SiteSettings', component: SiteSettingsScreen },
  { name: 'SiteRename', component: SiteRenameScreen },
  { name: 'TimeZoneSearch', component: TimeZoneSearchScreen },
  { name: 'BridgeSettings', component: BridgeSettingsScreen },
  { name: 'AddBridge', component: AddBridgeScreen },
  { name: 'BridgeUpdate', component: BridgeUpdateScreen },
  { name: 'Consumption', component: ConsumptionScreen },
  { name: 'RoomConsumption', component: RoomConsumptionScreen },
  { name: 'Absence', component: AbsenceScreen },
  { name: 'IndoorAir', component: IndoorAirScreen },
  { name: 'CitySearch', component: CitySearchScreen },
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Passkeys', component: PasskeysScreen },
  { name: 'Guides', component: GuidesScreen },
  { name: 'Guide', component: GuideScreen },
];
