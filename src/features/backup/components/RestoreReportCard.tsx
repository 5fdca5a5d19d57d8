import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { StatusCard } from '@/shared/components/StatusCard';
import { restoreStrings as strings } from '@/shared/strings/restore';

import type { RestoreReport } from '../types';
import { ProblemList } from './ProblemList';

export function RestoreReportCard({ report }: { report: RestoreReport }): ReactNode {
  const router = useRouter();
  const isComplete = report.problems.length === 0;
  return (
    <>
      <StatusCard
        icon={isComplete ? Check : CircleAlert}
        title={isComplete ? strings.completeTitle : strings.partialTitle}
        message={strings.formatResult(report.addedMemoryCount, report.updatedMemoryCount)}
      >
        <Button label={strings.openGallery} onPress={() => router.dismissTo('/')} />
      </StatusCard>
      <ProblemList problems={report.problems} />
    </>
  );
}
