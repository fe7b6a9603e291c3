import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useNotifications, useReadMarking } from '../../hooks/useNotifications';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSites } from '../../hooks/useSite';
import { contentStyle } from '../../theme';
import EmptyView from '../EmptyView';
import ErrorView from '../ErrorView';
import ListGroupItem from '../ListGroupItem';
import LoadingView from '../LoadingView';
import NotificationRow from './NotificationRow';

const NotificationList = () => {
  const { t } = useTranslation('notifications');
  const { data: notifications, isPending, error, refetch } = useNotifications();
  const { data: sites = [] } = useSites();
  const newIds = useReadMarking(notifications);
  const refreshControl = usePullToRefresh(refetch);

  if (isPending) return <LoadingView />;
  if (!notifications) return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;

  return (
    <FlatList
      data={notifications}
      renderItem={({ item: notification, index }) => (
        <ListGroupItem index={index} count={notifications.length}>
          <NotificationRow
            notification={notification}
            isNew={newIds.includes(notification.id)}
            hasSiteName={sites.length !== 1}
          />
        </ListGroupItem>
      )}
      ListEmptyComponent={
        <EmptyView icon="bell-outline" title={t('empty.title')} message={t('empty.message')} />
      }
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    />
  );
};

export default NotificationList;
