import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevices } from '../../hooks/useDevices';
import Button from '../Button';
import DeviceRow from '../device/DeviceRow';
import Hint from '../Hint';
import ListGroup from '../ListGroup';
import SectionTitle from '../SectionTitle';

const COLLAPSED_ROW_COUNT = 3;

/** Names devices that are not as the absence asks, each with its current readings. */
const DeviceExceptions = ({ title, hint, deviceIds }) => {
  const { t } = useTranslation('absence');
  const devices = useDevices().filter(({ id }) => deviceIds.includes(id));
  const [isExpanded, setIsExpanded] = useState(false);

  if (devices.length === 0) return null;

  const visibleDevices = isExpanded ? devices : devices.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <View>
        <SectionTitle>{title}</SectionTitle>
        <Hint>{hint}</Hint>
      </View>
      <ListGroup>
        {visibleDevices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
        {visibleDevices.length < devices.length && (
          <Button
            variant="plain"
            label={t('showAll', { deviceCount: devices.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
};

export default DeviceExceptions;
