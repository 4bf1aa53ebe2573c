import { useCallback } from 'react';
import { writeClipboard } from '../../actions/clipboard';
import { useToast } from '../../components/Toast';
import { useAppDispatch } from '../../state/hooks';

/** Returns a function that copies `text` and confirms with "Copied <description>". */
export function useCopyText(): (text: string, description: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    (text, description) =>
      dispatch(writeClipboard(text)).then(
        () => showToast(`Copied ${description}`),
        () => showToast(`Could not copy ${description}`),
      ),
    [dispatch, showToast],
  );
}
