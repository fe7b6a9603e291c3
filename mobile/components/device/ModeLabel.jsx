import { useTranslation } from 'react-i18next';
import { getReadingColor } from '../../helpers/availability';
import { MODE_APPEARANCES } from '../../helpers/deviceAppearance';
import IconLabel from '../IconLabel';

const ModeLabel = ({ mode, availability }) => {
  const { t } = useTranslation('devices');
  const { icon, color } = MODE_APPEARANCES[mode];

  return (
    <IconLabel icon={icon} text={t(`modes.${mode}`)} color={getReadingColor(availability, color)} />
  );
};

export default ModeLabel;
