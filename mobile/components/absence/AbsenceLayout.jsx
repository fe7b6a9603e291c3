import { useTranslation } from 'react-i18next';
import { useSiteRefresh } from '../../hooks/useSite';
import Screen from '../Screen';
import TitleHeader from '../TitleHeader';

const AbsenceLayout = ({ headerAction, footer, children }) => {
  const { t } = useTranslation('absence');
  const refreshSite = useSiteRefresh();

  return (
    <Screen
      hasBottomBar
      header={<TitleHeader title={t('title')} action={headerAction} />}
      footer={footer}
      onRefresh={refreshSite}
    >
      {children}
    </Screen>
  );
};

export default AbsenceLayout;
