import { LOCALES } from '@inglenook/domain/accounts';
import { TEMPERATURE_UNITS } from '@inglenook/domain/temperatureUnits';
import { useTranslation } from 'react-i18next';
import GroupedList from '../components/GroupedList';
import Screen from '../components/Screen';
import AccountCard from '../components/settings/AccountCard';
import AccountChoiceRow from '../components/settings/AccountChoiceRow';
import DeleteAccountRow from '../components/settings/DeleteAccountRow';
import LinkRow from '../components/settings/LinkRow';
import SignOutRow from '../components/settings/SignOutRow';
import TitleHeader from '../components/TitleHeader';
import CityRow from '../components/weather/CityRow';
import { GUIDE_ICON } from '../helpers/guideSections';
import { useSiteSection } from '../hooks/useSiteSection';

const PREFERENCE_ROWS = [
  <CityRow key="city" />,
  <AccountChoiceRow
    key="temperatureUnit"
    icon="thermometer"
    field="temperatureUnit"
    values={TEMPERATURE_UNITS}
  />,
  <AccountChoiceRow key="locale" icon="translate" field="locale" values={LOCALES} />,
  <LinkRow
    key="notifications"
    icon="bell-outline"
    titleKey="notifications:title"
    routeName="NotificationSettings"
  />,
];

const HELP_ROWS = [
  <LinkRow key="guides" icon={GUIDE_ICON} titleKey="guides:title" routeName="Guides" />,
];

const ACCOUNT_ROWS = [
  <LinkRow key="passkeys" icon="key-variant" titleKey="passkeys:title" routeName="Passkeys" />,
  <SignOutRow key="signOut" />,
  <DeleteAccountRow key="deleteAccount" />,
];

const SettingsScreen = () => {
  const { t } = useTranslation('settings');
  const siteSection = useSiteSection();

  const sections = [
    { key: 'preferences', title: t('sections.preferences'), data: PREFERENCE_ROWS },
    siteSection,
    { key: 'help', title: t('guides:help'), data: HELP_ROWS },
    { key: 'account', title: t('sections.account'), data: ACCOUNT_ROWS },
  ];

  return (
    <Screen header={<TitleHeader title={t('title')} />} isScrollable={false} hasBottomBar>
      <GroupedList sections={sections} renderRow={(row) => row} ListHeaderComponent={AccountCard} />
    </Screen>
  );
};

export default SettingsScreen;
