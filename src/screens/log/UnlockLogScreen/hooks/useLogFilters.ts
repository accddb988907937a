import { useMemo, useState } from 'react';

import { getChartRange, type LogFilters, type LogParams } from '@/domain/logFilters';
import type { DateKey } from '@/domain/time';

/** The filters of the list and of the chart. A one-day range narrows the list and selects a bar. */
export function useLogFilters(initialParams: LogParams, today: DateKey) {
  const [params, setParams] = useState(initialParams);
  const [chartRange, setChartRange] = useState(() => getChartRange(initialParams, today));
  // Every change drops `lastUseMethodId`, because other filters may exclude its event.
  const { lastUseMethodId, filters } = useMemo(() => splitParams(params), [params]);

  function changeFilters(changes: LogFilters): void {
    setParams({ ...filters, ...changes });
    if ('startDate' in changes) setChartRange(getChartRange(changes, today));
  }

  function resetFilters(nextFilters: LogFilters = {}): void {
    setParams({ deviceId: filters.deviceId, ...nextFilters });
    setChartRange(getChartRange(nextFilters, today));
  }

  /** Without `date`, the list returns to the chart's range. */
  function selectDate(date: DateKey | undefined): void {
    setParams({ ...filters, startDate: date ?? chartRange.startDate, endDate: date ?? chartRange.endDate });
  }

  const chartProps = {
    filters: { ...filters, startDate: chartRange.startDate, endDate: chartRange.endDate },
    selectedDate: filters.startDate === filters.endDate ? filters.startDate : undefined,
    onSelectDate: selectDate,
  };
  return { filters, lastUseMethodId, chartProps, changeFilters, resetFilters };
}

function splitParams({ lastUseMethodId, ...filters }: LogParams) {
  return { lastUseMethodId, filters };
}
