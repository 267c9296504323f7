import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { markRead } from '../../services/api/chat';
import { noteRead } from './useInbox';
import { useIsInFront } from '../common/useIsInFront';
import { useStableCallback } from '../common/useStableCallback';

// Each report is a write, and a busy group has many readers.
const REPORT_EVERY_MS = 30_000;

/** Marks the group as read up to `seq` while its screen is in view. */
export function useReadMark(group, seq) {
  const isFocused = useIsFocused();
  const isReading = useIsInFront() && isFocused && seq > 0;
  const reported = useRef(group.readSeq);
  const report = useStableCallback(async () => {
    if (seq <= reported.current) return;
    try {
      await markRead(group.id, seq);
      reported.current = seq;
    } catch {
      // The next report makes up for it.
    }
  });

  useEffect(() => {
    if (isReading) noteRead(group.id, seq);
  }, [group.id, isReading, seq]);

  useEffect(() => {
    if (!isReading) return undefined;
    report();
    const timer = setInterval(report, REPORT_EVERY_MS);
    return () => {
      clearInterval(timer);
      report();
    };
  }, [isReading, report]);
}
