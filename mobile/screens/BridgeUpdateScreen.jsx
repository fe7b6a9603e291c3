import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import BackHeader from '../components/BackHeader';
import RemoveBridgeButton from '../components/bridges/RemoveBridgeButton';
import RetryUpdateFooter from '../components/bridges/RetryUpdateFooter';
import UpdateProgress from '../components/pairing/UpdateProgress';
import UpdateSteps from '../components/pairing/UpdateSteps';
import Screen from '../components/Screen';
import { useBridge } from '../hooks/useBridges';

const SUCCESS_DISPLAY_MS = 1_200;

// Only `usable` means success: it is set when the bridge reports a sufficient version.
function getUpdatePhase(bridge) {
  if (bridge === null) return 'removed';
  if (bridge.usable) return 'done';
  return bridge.updateState === 'failed' ? 'failed' : 'updating';
}

/** The second step of pairing, for a bridge that is not usable until it has been updated. */
const BridgeUpdateScreen = ({ navigation, route }) => {
  const { bridgeId } = route.params;
  const { t } = useTranslation('pairing');
  const bridge = useBridge(bridgeId);
  const phase = getUpdatePhase(bridge);

  useEffect(() => {
    if (phase !== 'done' && phase !== 'removed') return undefined;
    const delayMs = phase === 'done' ? SUCCESS_DISPLAY_MS : 0;
    const timer = setTimeout(() => navigation.popTo('Home'), delayMs);
    return () => clearTimeout(timer);
  }, [phase, navigation]);

  const footer = phase === 'failed' && (
    <RetryUpdateFooter bridgeId={bridgeId} label={t('ui:retry')} />
  );

  return (
    <Screen header={<BackHeader title={t('title')} subtitle={t('secondStep')} />} footer={footer}>
      {bridge && (
        <>
          <UpdateProgress bridge={bridge} phase={phase} />
          <UpdateSteps bridge={bridge} phase={phase} />
          {phase !== 'done' && <RemoveBridgeButton bridge={bridge} variant="plain" />}
        </>
      )}
    </Screen>
  );
};

export default BridgeUpdateScreen;
