import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { selectSite } from '../services/siteService';
import { useAdapters } from './useAdapters';

/** @returns {(target: object) => void} Opens a result of `getNotificationTarget`. */
export function useOpenNotificationTarget() {
  const navigation = useNavigation();

  return ({ siteId, route }) => {
    selectSite(siteId);
    navigation.navigate(route.name, route.params, { pop: true });
  };
}

/** For Home. Opens the target of a pressed system notification, also one that launched the app. */
export function useSystemNotificationPresses() {
  const navigation = useNavigation();
  const { notifier } = useAdapters();
  const openTarget = useOpenNotificationTarget();

  const handlePress = useEffectEvent((target) => {
    // The open screens may show another site. A form with unsaved changes stays open, and asks.
    navigation.popTo('Home');
    if (navigation.isFocused()) openTarget(target);
  });

  useEffect(() => notifier.subscribeToPresses((target) => handlePress(target)), [notifier]);
}
