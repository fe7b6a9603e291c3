import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import EmptyView from './EmptyView';

const ErrorView = ({ message, onRetry }) => {
  const { t } = useTranslation('ui');

  return (
    <EmptyView
      icon="cloud-alert-outline"
      iconColor={colors.error}
      title={t('loadFailed')}
      message={message}
      actionLabel={t('retry')}
      onAction={onRetry}
    />
  );
};

export default ErrorView;
