import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme';
import Hint from '../Hint';

const COLORS_BY_UPDATE_STATE = {
  updating: colors.accent,
  done: colors.textSecondary,
  failed: colors.error,
};

const UpdateStateLabel = ({ bridge: { updateState, updateVersion, updateProgressPct } }) => {
  const { t } = useTranslation('bridges', { keyPrefix: 'updateStates' });
  const { formatPercent } = useFormatters();

  if (updateState === 'none') return null;

  return (
    <Hint color={COLORS_BY_UPDATE_STATE[updateState]}>
      {t(updateState, { version: updateVersion, progress: formatPercent(updateProgressPct) })}
    </Hint>
  );
};

export default UpdateStateLabel;
