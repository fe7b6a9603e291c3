import { Fragment } from 'react';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useConsumption } from '../../hooks/useConsumption';
import { useSiteRefresh, useSiteStatus } from '../../hooks/useSite';
import ErrorView from '../ErrorView';
import LoadingView from '../LoadingView';
import Screen from '../Screen';
import NoConsumptionView from './NoConsumptionView';
import PeriodPicker from './PeriodPicker';

/** The frame of both consumption screens. `renderReport` is called once the report has loaded. */
const ConsumptionLayout = ({ header, selection, renderReport, hasBottomBar }) => {
  const { data: report, error: reportError } = useConsumption(selection);
  const { status: siteStatus, error: siteError } = useSiteStatus();
  const refreshSite = useSiteRefresh();
  const error = siteStatus === 'error' ? siteError : reportError;

  const renderContent = () => {
    // The key clears the selected bar and the scroll position for each new period.
    const periodKey = `${selection.period} ${selection.startDate}`;
    if (report) return <Fragment key={periodKey}>{renderReport(report)}</Fragment>;
    if (error) return <ErrorView message={getErrorMessage(error)} onRetry={refreshSite} />;
    return siteStatus === 'noSite' ? <NoConsumptionView /> : <LoadingView />;
  };

  return (
    <Screen
      header={
        <>
          {header}
          <PeriodPicker selection={selection} />
        </>
      }
      isScrollable={!report}
      hasBottomBar={hasBottomBar}
    >
      {renderContent()}
    </Screen>
  );
};

export default ConsumptionLayout;
