import { NOTIFICATION_KINDS } from '@inglenook/domain/accounts';
import { URGENT_NOTIFICATION_KINDS } from '@inglenook/domain/notifications';
import { useTranslation } from 'react-i18next';
import BackHeader from '../components/BackHeader';
import Hint from '../components/Hint';
import ListGroup from '../components/ListGroup';
import NotificationSwitch from '../components/notifications/NotificationSwitch';
import PermissionBanner from '../components/notifications/PermissionBanner';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { useAccount } from '../hooks/useAccount';

const OTHER_KINDS = NOTIFICATION_KINDS.filter((kind) => !URGENT_NOTIFICATION_KINDS.includes(kind));

function renderSwitch(kind) {
  return <NotificationSwitch key={kind} kind={kind} />;
}

const NotificationSettingsScreen = () => {
  const { t } = useTranslation('notifications');
  const account = useAccount();

  return (
    <Screen header={<BackHeader title={t('settingsTitle')} />}>
      <PermissionBanner />
      <SectionTitle>{t('groups.alerts')}</SectionTitle>
      <ListGroup>{URGENT_NOTIFICATION_KINDS.map(renderSwitch)}</ListGroup>
      <Hint>{t('groupHints.alerts', { email: account?.email })}</Hint>
      <SectionTitle>{t('groups.updates')}</SectionTitle>
      <ListGroup>{OTHER_KINDS.map(renderSwitch)}</ListGroup>
      <Hint>{t('groupHints.updates')}</Hint>
    </Screen>
  );
};

export default NotificationSettingsScreen;
