import { useTranslation } from 'react-i18next';
import BackHeader from '../components/BackHeader';
import Banner from '../components/Banner';
import BridgeDetails from '../components/bridges/BridgeDetails';
import BridgeStatusCard from '../components/bridges/BridgeStatusCard';
import RemoveBridgeButton from '../components/bridges/RemoveBridgeButton';
import RetryUpdateFooter from '../components/bridges/RetryUpdateFooter';
import GuideRow from '../components/guides/GuideRow';
import HomeRedirect from '../components/HomeRedirect';
import ListGroup from '../components/ListGroup';
import Screen from '../components/Screen';
import TimeZoneNote from '../components/TimeZoneNote';
import { useBridge } from '../hooks/useBridges';
import { useSite, useSiteRefresh } from '../hooks/useSite';

const BridgeSettingsScreen = ({ route }) => {
  const { t } = useTranslation('bridges');
  const site = useSite();
  const bridge = useBridge(route.params.bridgeId);
  const refreshSite = useSiteRefresh();

  if (!bridge) return <HomeRedirect />;

  const hasUpdateFailed = bridge.updateState === 'failed';

  return (
    <Screen
      header={<BackHeader title={t('title')} subtitle={site.name} />}
      footer={hasUpdateFailed && <RetryUpdateFooter bridgeId={bridge.id} label={t('retry')} />}
      onRefresh={refreshSite}
    >
      {hasUpdateFailed && (
        <Banner
          tone="error"
          icon="update"
          title={t('updateFailure.title', { version: bridge.updateVersion ?? bridge.minVersion })}
          message={t('updateFailure.message', { context: bridge.updateFailureReason ?? undefined })}
        />
      )}
      <BridgeStatusCard bridgeId={bridge.id} />
      <BridgeDetails bridge={bridge} />
      <TimeZoneNote />
      <ListGroup>
        <GuideRow guideId="bridge" />
      </ListGroup>
      <RemoveBridgeButton bridge={bridge} />
    </Screen>
  );
};

export default BridgeSettingsScreen;
