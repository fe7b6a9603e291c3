import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEnergyFormatters } from '../../hooks/useEnergyFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';

/** The children are a remark beside the figure. */
const ConsumptionTotal = ({ kWh, children }) => {
  const { t } = useTranslation('consumption');
  const { formatKWh } = useEnergyFormatters();

  return (
    <View style={styles.row}>
      <AppText variant="value">
        {formatKWh(kWh)} <AppText variant="heading">{t('unit')}</AppText>
      </AppText>
      <View style={styles.remark}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap' },
  remark: { flexBasis: 104, flexGrow: 1 },
});

export default ConsumptionTotal;
