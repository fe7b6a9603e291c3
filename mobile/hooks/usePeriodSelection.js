import { getLocalDate, getPeriodStartDate } from '@inglenook/domain/periods';
import { useState } from 'react';
import { useNow } from './useNow';
import { useSite } from './useSite';

/**
 * The selected week, month or year, in the site's time zone.
 *
 * @param {{ period?: 'week' | 'month' | 'year', date?: string | null }} [initialSelection] A null
 *   `date` follows the present, so that this year narrows to this week and not to its first.
 */
export function usePeriodSelection(initialSelection) {
  const [period, selectPeriod] = useState(initialSelection?.period ?? 'week');
  const [date, setDate] = useState(initialSelection?.date ?? null);
  const today = getLocalDate(useNow(), useSite()?.timezone);

  const currentStartDate = getPeriodStartDate(period, today);
  const startDate = getPeriodStartDate(period, date ?? today);

  const stepPeriod = (periodOffset) => {
    const nextStartDate = getPeriodStartDate(period, startDate, periodOffset);
    setDate(nextStartDate < currentStartDate ? nextStartDate : null);
  };

  const isCurrent = startDate === currentStartDate;
  return { period, date, startDate, isCurrent, today, selectPeriod, stepPeriod };
}
