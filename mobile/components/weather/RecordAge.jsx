import { getFreshness } from '@inglenook/domain/weather';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../theme';
import AppText from '../AppText';

/** Renders nothing for a fresh record, unless the request to refresh it has failed. */
const RecordAge = ({ observedAt, hasRefreshFailed }) => {
  const { formatAge } = useFormatters();
  const nowMs = useNow();

  const isFresh = getFreshness(observedAt, nowMs) === 'fresh';
  if (isFresh && !hasRefreshFailed) return null;

  return (
    <AppText variant="caption" color={isFresh ? colors.textSecondary : colors.accent}>
      {formatAge(observedAt, nowMs)}
    </AppText>
  );
};

export default RecordAge;
