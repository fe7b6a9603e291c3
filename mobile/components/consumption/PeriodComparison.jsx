import { getChangePct } from '@inglenook/domain/consumption';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme';
import AppText from '../AppText';
import Hint from '../Hint';

const TREND_COLORS = { less: colors.good, same: colors.text, more: colors.accent };

function getTrend(changePct) {
  if (Math.round(Math.abs(changePct)) === 0) return 'same';
  return changePct < 0 ? 'less' : 'more';
}

const PeriodComparison = ({ report, selection }) => {
  const { t } = useTranslation('consumption');
  const { formatPercent } = useFormatters();

  const changePct = getChangePct(report.totalKWh, report.previousTotalKWh);
  if (changePct === null) return null;

  const trend = getTrend(changePct);
  const basis = selection.isCurrent ? 'comparedSoFar' : 'comparedInFull';

  return (
    <View accessible>
      <AppText variant="caption" color={TREND_COLORS[trend]} align="right">
        {t(trend, { percent: formatPercent(Math.abs(changePct)) })}
      </AppText>
      <Hint align="right">{t(`${basis}.${selection.period}`, { context: trend })}</Hint>
    </View>
  );
};

export default PeriodComparison;
