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
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { useIsLargeText } from '@/ui/useFontScale';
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
  const isLargeText = useIsLargeText();
  const shareProps = { icon: Share, label: 'Share', isDisabled: isRunning, onPress: shareSummary };

  return (
    <Screen
      header={
        <Header
          title="Summary"
          action={
            isLargeText ? (
              <IconButton variant="tinted" {...shareProps} />
            ) : (
              <Button variant="plain" size="small" {...shareProps} />
            )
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
