import { useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { buildSummary } from '@/domain/summary/buildSummary';
import { useAppSelector } from '@/store/hooks';
import { selectRecord } from '@/store/recordSelectors';
import { selectNowMs } from '@/store/runtimeSlice';
import { selectUpcomingAppointments } from '@/store/visitSelectors';
import { Button } from '@/ui/Button';
import { Card, CardFooter, SectionLabel } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { PeriodField } from './PeriodField';
import { selectSummaryRecords } from './selectSummaryRecords';
import { SummaryPreview } from './SummaryPreview';
import { useSummaryDelivery } from './useSummaryDelivery';
import { useSummaryPeriod } from './useSummaryPeriod';

/** Summarizes for the appointment that the route names, or else for the next one, if any. */
export function SummaryScreen() {
  const { appointmentId = '' } = useLocalSearchParams<{ appointmentId?: string }>();
  const appointment = useAppSelector(
    (state) =>
      selectRecord(state, 'appointment', appointmentId) ?? selectUpcomingAppointments(state)[0],
  );
  const records = useAppSelector(selectSummaryRecords);
  const nowMs = useAppSelector(selectNowMs);
  const period = useSummaryPeriod(appointment);
  const [includesNotes, setIncludesNotes] = useState(false);
  const summary = useMemo(
    () => buildSummary({ ...records, period: period.range, appointment, includesNotes, nowMs }),
    [records, period.range, appointment, includesNotes, nowMs],
  );
  const { emailSummary, shareSummary, isRunning } = useSummaryDelivery(summary);

  return (
    <Screen
      header={
        <Header
          title="Summary"
          action={
            <Button
              variant="plain"
              size="small"
              icon={Share}
              label="Share"
              isDisabled={isRunning}
              onPress={shareSummary}
            />
          }
        />
      }
      footer={
        <Button icon={Mail} label="Email summary" isBusy={isRunning} onPress={emailSummary} />
      }
    >
      <Card title="Period">
        <PeriodField {...period} />
        <CardFooter>
          <SwitchRow
            title="Include my personal notes"
            value={includesNotes}
            onChange={setIncludesNotes}
          />
        </CardFooter>
      </Card>
      <SectionLabel>What your doctor will see</SectionLabel>
      <SummaryPreview summary={summary} />
    </Screen>
  );
}
