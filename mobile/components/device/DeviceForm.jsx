import { DEVICE_KINDS } from '@inglenook/domain/devices';
import { MAX_DEVICE_NAME_LENGTH, MAX_TANK_VOLUME_LITRES } from '@inglenook/domain/limits';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '../../helpers/deviceAppearance';
import {
  canBeFedByHeatPump,
  deviceFormSchema,
  getChangedFields,
  getDeviceFormValues,
} from '../../helpers/deviceForm';
import { useDevices, useUpdateDevice } from '../../hooks/useDevices';
import { useEditForm } from '../../hooks/useEditForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useRooms } from '../../hooks/useRooms';
import BackHeader from '../BackHeader';
import FormChoiceList from '../FormChoiceList';
import FormField from '../FormField';
import SaveFooter from '../SaveFooter';
import Screen from '../Screen';

function listOptions(records, noneLabel) {
  const options = records.map(({ id, name }) => ({ value: id, label: name }));
  return [...options, { value: null, label: noneLabel }];
}

const DeviceForm = ({ device }) => {
  const { t } = useTranslation('devices');
  const { formatNumber } = useFormatters();
  const rooms = useRooms();
  const heatPumps = useDevices().filter(({ id, kind }) => kind === 'heatPump' && id !== device.id);
  const { mutateAsync: updateDevice } = useUpdateDevice();
  const { control, footerProps } = useEditForm({
    schema: deviceFormSchema,
    defaultValues: getDeviceFormValues(device),
    saveValues: (fields) =>
      updateDevice({ deviceId: device.id, ...getChangedFields(device, fields) }),
  });
  const selectedKind = useWatch({ control, name: 'kind' });

  return (
    <Screen
      header={<BackHeader title={t('edit.title')} subtitle={device.model} />}
      footer={<SaveFooter {...footerProps} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('edit.name')}
        errorText={t('edit.nameError', { max: MAX_DEVICE_NAME_LENGTH })}
        enterKeyHint="done"
      />
      {selectedKind === 'waterHeater' && (
        <FormField
          control={control}
          name="tankVolumeLitres"
          label={t('edit.tankSize')}
          hint={t('edit.tankSizeHint')}
          errorText={t('edit.tankSizeError', { max: formatNumber(MAX_TANK_VOLUME_LITRES) })}
          inputMode="decimal"
        />
      )}
      <FormChoiceList
        control={control}
        name="roomId"
        label={t('edit.room')}
        options={listOptions(rooms, t('noRoom'))}
      />
      {canBeFedByHeatPump(selectedKind) && heatPumps.length > 0 && (
        <FormChoiceList
          control={control}
          name="heatPumpId"
          label={t('edit.heatPump')}
          hint={t('edit.heatPumpHint')}
          options={listOptions(heatPumps, t('edit.noHeatPump'))}
        />
      )}
      <FormChoiceList
        control={control}
        name="kind"
        label={t('edit.kind')}
        hint={t('edit.kindHint')}
        options={DEVICE_KINDS.map((kind) => ({
          value: kind,
          label: t(`kinds.${kind}`),
          icon: KIND_ICONS[kind],
        }))}
      />
    </Screen>
  );
};

export default DeviceForm;
