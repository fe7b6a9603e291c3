import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPreheatStatus, groupPreheatStarts } from '../../helpers/absencePlan';
import { useDevices } from '../../hooks/useDevices';
import { useFormatSiteTime } from '../../hooks/useFormatSiteTime';
import { useRooms } from '../../hooks/useRooms';
import { colors } from '../../theme';
import Hint from '../Hint';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

function hasFirstGuess(starts) {
  return starts.some(({ isFirstGuess }) => isFirstGuess);
}

/** When each room and tank starts to warm up for the return. */
const PreheatStarts = ({ absence }) => {
  const { t } = useTranslation('absence');
  const formatSiteTime = useFormatSiteTime();
  const devices = useDevices();
  const rooms = useRooms();
  const groups = groupPreheatStarts(absence.preheatStarts, { devices, rooms });

  if (groups.length === 0) return null;

  return (
    <>
      <View>
        <SectionTitle>{t('preheat.startsTitle')}</SectionTitle>
        <Hint>{t('preheat.startsHint', { context: absence.status })}</Hint>
      </View>
      <ListGroup>
        {groups.map(({ id, name, starts }) => (
          <View key={id} accessible role="listitem">
            <ListRow
              title={name}
              subtitle={t(`preheat.starts.${getPreheatStatus(starts, absence)}`, {
                time: formatSiteTime(starts[0].startAt),
              })}
            >
              {hasFirstGuess(starts) && (
                <Hint color={colors.accent}>{t('preheat.firstGuess')}</Hint>
              )}
            </ListRow>
          </View>
        ))}
      </ListGroup>
      {hasFirstGuess(absence.preheatStarts) && <Hint>{t('preheat.firstGuessHint')}</Hint>}
    </>
  );
};

export default PreheatStarts;
