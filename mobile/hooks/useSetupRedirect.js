import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSiteStore } from '../stores/siteStore';
import { useSites } from './useSite';

function selectHasServerData({ site, hasNoSite, isStale }) {
  return hasNoSite || (site !== null && !isStale);
}

/**
 * For Home. Once per launch or sign-in, opens the step at which set-up stopped: Add bridge for an
 * account without a bridge, or the update of a bridge that is not usable yet.
 */
export function useSetupRedirect() {
  const navigation = useNavigation();
  const hasServerData = useSiteStore(selectHasServerData);
  const { data: sites = [] } = useSites();
  const hasCheckedRef = useRef(false);

  const openUnfinishedStep = useEffectEvent(() => {
    const { site, bridges } = useSiteStore.getState();
    const unusableBridge = bridges.find((bridge) => !bridge.usable);
    const hasBridge = bridges.length > 0 || sites.some(({ bridgeIds }) => bridgeIds.length > 0);
    if (unusableBridge) navigation.navigate('BridgeUpdate', { bridgeId: unusableBridge.id });
    else if (!hasBridge) navigation.navigate('AddBridge', { siteId: site?.id });
  });

  useEffect(() => {
    if (!hasServerData || hasCheckedRef.current) return;
    hasCheckedRef.current = true;
    if (navigation.isFocused()) openUnfinishedStep();
  }, [hasServerData, navigation]);
}
