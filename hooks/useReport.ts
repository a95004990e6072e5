import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import Toast from 'react-native-toast-message';

import { buildReport, type ReportSources } from '@/domain/report/buildReport';
import { reportHtml } from '@/domain/report/reportHtml';
import { printReport, shareReport } from '@/services/print.service';
import type { Report } from '@/types/report.types';
import { t } from '@/utils/i18n';

import { useQuizItems } from './useCatalog';

/** The report at once, from the device. It gains its evidence when `items` has loaded. */
export function useReport({ child, role, assessment, previous }: Omit<ReportSources, 'items'>) {
  const items = useQuizItems(assessment.schoolYear);
  const report = useMemo(
    () => buildReport({ child, role, assessment, previous, items: items.data ?? [] }),
    [child, role, assessment, previous, items.data],
  );
  return { report, items };
}

export function useReportExport(report: Report) {
  return useMutation({
    networkMode: 'always',
    mutationFn: (way: 'print' | 'share') =>
      (way === 'print' ? printReport : shareReport)({
        childId: report.childId,
        title: report.fileTitle,
        render: (setup) => reportHtml(report, setup),
      }),
    onError: () => Toast.show({ type: 'error', text1: t('report.exportFailed') }),
  });
}
