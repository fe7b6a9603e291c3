import { useTranslation } from 'react-i18next';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

const PairingInstructions = () => {
  const { t } = useTranslation('pairing', { keyPrefix: 'instructions' });

  return (
    <>
      <SectionTitle>{t('title')}</SectionTitle>
      <ListGroup>
        <ListRow icon="power-plug-outline" title={t('power')} subtitle={t('powerDetail')} />
        <ListRow icon="router-wireless" title={t('internet')} subtitle={t('internetDetail')} />
      </ListGroup>
    </>
  );
};

export default PairingInstructions;
