import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useApi } from '@/api/ApiProvider';
import { downloadLog, type ExportProgress } from '@/api/logExport';
import type { Home } from '@/api/types';
import type { LogFilters } from '@/domain/logFilters';
import { getDateKey } from '@/domain/time';
import { useServices } from '@/services/services';
import { getServerTimeMs } from '@/stores/connectionStore';

/** Downloads the matching events and opens the share sheet. Unmounting cancels the download. */
export function useLogExport(home: Home, filters: LogFilters) {
  const api = useApi();
  const { fileSharing } = useServices();
  const [progress, setProgress] = useState<ExportProgress>();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    meta: { handledErrors: 'all' },
    async mutationFn() {
      setProgress(undefined);
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const file = fileSharing.createCsvFile(
        `unlock-log-${getDateKey(getServerTimeMs(), home.timeZone)}.csv`,
      );
      try {
        await downloadLog(api, { homeId: home.id, filters, file, signal, onProgress: setProgress });
      } catch (error) {
        controllerRef.current.abort();
        file.discard();
        throw error;
      }
      await file.share();
    },
  });

  return { ...mutation, progress };
}
