import { listDayTransitions } from '@inglenook/domain/schedules';
import { useState } from 'react';
import { replaceDays, suggestMode } from '../helpers/scheduleWeek';

/**
 * Edits one day of the week `transitions`, and passes each new week to `onChange`. An edit that
 * would give two transitions the same time is refused, and sets `duplicateTime`.
 */
export function useDayTransitions({ transitions, weekday, onChange }) {
  const [duplicateTime, setDuplicateTime] = useState(null);
  const dayTransitions = listDayTransitions(transitions, weekday);

  const listOthers = (time) => dayTransitions.filter((transition) => transition.time !== time);

  const changeDays = (weekdays, newTransitions) => {
    setDuplicateTime(null);
    onChange(replaceDays(transitions, weekdays, newTransitions));
  };

  const insertTransition = (transition, others) => {
    if (others.some(({ time }) => time === transition.time)) setDuplicateTime(transition.time);
    else changeDays([weekday], [...others, transition]);
  };

  return {
    dayTransitions,
    duplicateTime,
    addTransition: (time) =>
      insertTransition({ time, mode: suggestMode(transitions, { weekday, time }) }, dayTransitions),
    replaceTransition: (time, transition) => insertTransition(transition, listOthers(time)),
    removeTransition: (time) => changeDays([weekday], listOthers(time)),
    copyToDays: (weekdays) => changeDays(weekdays, dayTransitions),
  };
}
