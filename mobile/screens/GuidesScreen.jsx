import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import GuideList from '../components/guides/GuideList';
import Screen from '../components/Screen';
import SearchHeader from '../components/SearchHeader';

const GuidesScreen = () => {
  const { t } = useTranslation('guides');
  const [query, setQuery] = useState('');

  const header = (
    <SearchHeader title={t('title')} label={t('search')} value={query} onChangeText={setQuery} />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <GuideList query={query} />
    </Screen>
  );
};

export default GuidesScreen;
