import { useTranslation } from 'react-i18next';
import EmptyView from '../EmptyView';

const NoConsumptionView = () => {
  const { t } = useTranslation('consumption');

  return <EmptyView icon="chart-bar" title={t('empty')} message={t('emptyHint')} />;
};

export default NoConsumptionView;
