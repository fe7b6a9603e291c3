import { getErrorMessage } from '../../helpers/errorMessages';
import { useStartBridgeUpdate } from '../../hooks/useBridges';
import { useIsOnline } from '../../hooks/useConnection';
import Button from '../Button';
import InlineError from '../InlineError';

/** The `footer` of a Screen that shows a failed update. */
const RetryUpdateFooter = ({ bridgeId, label }) => {
  const isOnline = useIsOnline();
  const retry = useStartBridgeUpdate();

  return (
    <>
      {retry.isError && <InlineError message={getErrorMessage(retry.error)} />}
      <Button
        label={label}
        isDisabled={!isOnline}
        isLoading={retry.isPending}
        onPress={() => retry.mutate(bridgeId)}
      />
    </>
  );
};

export default RetryUpdateFooter;
