import { useEffect } from 'react';
import { ProgressRow } from '../../../components/ProgressRow';
import { useToast } from '../../../components/Toast';
import { formatImportHeadline, isPlainSuccess } from '../../../domain/batches/importReport';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  importReportDismissed,
  importsCancelled,
  selectImportProgress,
  selectImportReport,
} from '../../../state/importSlice';
import { ImportNotice } from './ImportNotice';

/** The running import's progress, then its outcome. */
export function ImportStatus() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const progress = useAppSelector(selectImportProgress);
  const report = useAppSelector(selectImportReport);

  useEffect(() => {
    if (!report || !isPlainSuccess(report)) return;
    showToast(formatImportHeadline(report));
    dispatch(importReportDismissed());
  }, [dispatch, report, showToast]);

  if (progress) return <ProgressRow {...progress} onCancel={() => dispatch(importsCancelled())} />;
  if (!report || isPlainSuccess(report)) return null;
  return <ImportNotice report={report} onDismiss={() => dispatch(importReportDismissed())} />;
}
