import { useTranslation } from 'react-i18next';
import BackHeader from '../components/BackHeader';
import ErrorView from '../components/ErrorView';
import GuideBody from '../components/guides/GuideBody';
import LoadingView from '../components/LoadingView';
import Screen from '../components/Screen';
import { getErrorMessage } from '../helpers/errorMessages';
import { useDevices } from '../hooks/useDevices';
import { useGuide } from '../hooks/useGuides';

const GuideScreen = ({ route }) => {
  const { guideId } = route.params;
  const { t } = useTranslation('guides');
  const { data: guide, isPending, error, refetch } = useGuide(guideId);
  const model = useDevices().find((device) => device.guideId === guideId)?.model;

  if (!guide) {
    return (
      <Screen header={<BackHeader title={t('guide')} subtitle={model} />}>
        {isPending ? (
          <LoadingView />
        ) : (
          <ErrorView message={getErrorMessage(error)} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  const builtInSubtitle = model && t('generalGuideFor', { model });
  const subtitle = guide.isBuiltIn ? builtInSubtitle : guide.model;

  return (
    <Screen header={<BackHeader title={guide.title} subtitle={subtitle} />}>
      <GuideBody markdown={guide.body} />
    </Screen>
  );
};

export default GuideScreen;
