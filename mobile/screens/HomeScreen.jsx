import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import AbsenceBanner from '../components/absence/AbsenceBanner';
import AddRoomPrompt from '../components/home/AddRoomPrompt';
import BridgeBanners from '../components/home/BridgeBanners';
import HomeList from '../components/home/HomeList';
import HomePlaceholder from '../components/home/HomePlaceholder';
import { buildGridSection, buildUnassignedSection } from '../components/home/homeSections';
import PasskeyOffer from '../components/passkeys/PasskeyOffer';
import WeatherCard from '../components/weather/WeatherCard';
import { getGridColumnCount } from '../helpers/homeGrid';
import { useAbsence } from '../hooks/useAbsence';
import { useDevices } from '../hooks/useDevices';
import { useSystemNotificationPresses } from '../hooks/useNotificationNavigation';
import { useRooms } from '../hooks/useRooms';
import { useSetupRedirect } from '../hooks/useSetupRedirect';
import { useSiteStore } from '../stores/siteStore';

const HomeScreen = () => {
  useSetupRedirect();
  useSystemNotificationPresses();
  const { t } = useTranslation('home');
  const rooms = useRooms();
  const devices = useDevices();
  const absence = useAbsence();
  const hasBridge = useSiteStore(({ bridges }) => bridges.length > 0);
  const hasUsableBridge = useSiteStore(({ bridges }) => bridges.some(({ usable }) => usable));
  const columnCount = getGridColumnCount(useWindowDimensions());

  if (!hasBridge) return <HomeList placeholder={<HomePlaceholder />} />;

  const sections = [
    buildGridSection({ rooms, devices, columnCount }),
    buildUnassignedSection({ devices, title: t('unassignedDevices') }),
  ];

  return (
    <HomeList sections={sections} footer={<PasskeyOffer />}>
      {hasUsableBridge && rooms.length === 0 && <AddRoomPrompt isFirstRoom />}
      <WeatherCard />
      {absence && <AbsenceBanner absence={absence} />}
      <BridgeBanners />
    </HomeList>
  );
};

export default HomeScreen;
