import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import moment from '../../helpers/moment';
import { matchesQuery } from '../../helpers/textSearch';
import { describeTimeZone, listTimeZones } from '../../helpers/timeZones';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import ChoiceRow from '../ChoiceRow';
import EmptyView from '../EmptyView';
import GroupedList from '../GroupedList';

/** The time zones that match `query`, with the selected one and the phone's first. */
const TimeZoneList = ({ query, selectedTimeZone, onSelect, isDisabled }) => {
  const { t } = useTranslation('sites', { keyPrefix: 'timeZones' });
  const { formatDate } = useFormatters();
  const nowMs = useNow();
  const timeZones = useMemo(() => listTimeZones(), []);

  const suggestedTimeZones = [...new Set([selectedTimeZone, moment.tz.guess()])];
  const otherTimeZones = timeZones.filter((timeZone) => !suggestedTimeZones.includes(timeZone));

  const buildSection = (key, names) => ({
    key,
    title: t(key),
    data: names.filter((name) => matchesQuery([name], query)),
  });

  const renderRow = (timeZone) => {
    const { city, region, offset } = describeTimeZone(timeZone);
    return (
      <ChoiceRow
        title={city}
        subtitle={[region, offset, formatDate(nowMs, 'time', timeZone)].filter(Boolean).join(' · ')}
        isSelected={timeZone === selectedTimeZone}
        isDisabled={isDisabled}
        onPress={() => onSelect(timeZone)}
      />
    );
  };

  return (
    <GroupedList
      // A new query starts at the top of its results.
      key={query}
      sections={[
        buildSection('suggested', suggestedTimeZones),
        buildSection('others', otherTimeZones),
      ]}
      keyExtractor={(timeZone) => timeZone}
      renderRow={renderRow}
      ListEmptyComponent={
        <EmptyView icon="map-clock-outline" title={t('noMatch')} message={t('noMatchHint')} />
      }
    />
  );
};

export default TimeZoneList;
