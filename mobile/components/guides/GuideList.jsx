import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errorMessages';
import { groupGuideRows } from '../../helpers/guideSections';
import { useDevices } from '../../hooks/useDevices';
import { useGuideSummaries } from '../../hooks/useGuides';
import EmptyView from '../EmptyView';
import ErrorView from '../ErrorView';
import GroupedList from '../GroupedList';
import ListRow from '../ListRow';
import LoadingView from '../LoadingView';

const GuideList = ({ query }) => {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();
  const devices = useDevices();
  const { data: guides, isPending, error, refetch } = useGuideSummaries();

  if (isPending) return <LoadingView />;
  if (!guides) return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;

  const rowGroups = groupGuideRows({ guides, devices, query });
  const sections = Object.entries(rowGroups).map(([key, data]) => ({
    key,
    title: t(`sections.${key}`),
    data,
  }));

  return (
    <GroupedList
      sections={sections}
      keyExtractor={({ guideId }) => guideId}
      renderRow={({ guideId, ...rowProps }) => (
        <ListRow {...rowProps} onPress={() => navigation.navigate('Guide', { guideId })} />
      )}
      ListEmptyComponent={
        <EmptyView icon="magnify" title={t('noMatch.title')} message={t('noMatch.message')} />
      }
    />
  );
};

export default GuideList;
