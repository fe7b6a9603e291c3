import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSiteStatus } from '../hooks/useSite';
import LoadingView from './LoadingView';

/** Replaces a screen whose record is missing: waits for the site to load, then returns to Home. */
const HomeRedirect = () => {
  const navigation = useNavigation();
  const isLoading = useSiteStatus().status === 'loading';

  useFocusEffect(
    useCallback(() => {
      if (!isLoading) navigation.popTo('Home');
    }, [isLoading, navigation]),
  );

  return isLoading && <LoadingView />;
};

export default HomeRedirect;
