import { getLocales } from 'expo-localization';
import Droplet from 'lucide-react-native/icons/droplet';
import FileBraces from 'lucide-react-native/icons/file-braces';
import Flame from 'lucide-react-native/icons/flame';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import {
  createAccountJson,
  createFlaresCsv,
  createReadingsCsv,
  type CsvOptions,
} from '@/domain/exportFiles';
import { formatCount } from '@/domain/text';
import { useAction } from '@/features/shell/useAction';
import { useServices } from '@/services/ServicesContext';
import { downloadCoachHistory } from '@/store/coachThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/recordSelectors';
import { refreshRequested, selectToday } from '@/store/runtimeSlice';
import type { AppThunk } from '@/store/types';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowSection } from '@/ui/RowSection';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

function shareAccountJson(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) => {
    const { owner, entitlement, records, coach } = getState().account;
    const accountData = {
      email: owner?.email,
      subscription: entitlement,
      recordsByType: records.byType,
      coachExchanges: coach.turns.flatMap((turn) => turn.exchange ?? []),
    };
    return services.documents.shareTextFile(
      createAccountJson(accountData, services.getCurrentTimeMs()),
    );
  };
}

export function ExportScreen() {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const { flare, reading } = useAppSelector((state) => state.account.records.byType);
  const preferences = useAppSelector(selectPreferences);
  const today = useAppSelector(selectToday);
  const mayBeStale = useAppSelector(({ runtime }) => !runtime.isOnline || runtime.hasSyncFailed);
  // A sync now either brings the files up to date or reveals that it cannot.
  useEffect(() => void dispatch(refreshRequested()), [dispatch]);
  const csvExport = useAction(documents.shareTextFile);
  const jsonExport = useAction(async () => {
    // Coach history is not part of sync, so this phone may never have downloaded it.
    if (!mayBeStale) await dispatch(downloadCoachHistory());
    await dispatch(shareAccountJson());
  });

  const flares = Object.values(flare);
  const readings = Object.values(reading);
  const csvOptions: CsvOptions = {
    today,
    usesDecimalComma: getLocales()[0].decimalSeparator === ',',
  };

  return (
    <Screen header={<Header title="Export your data" />}>
      <Text color="secondary">
        Your records are yours. Choose a file, then where to save or send it.
      </Text>
      {mayBeStale && (
        <Notice
          tone="info"
          title="Not synced right now."
          message="The files hold what is on this phone, and may miss recent changes from another one."
        />
      )}
      <RowSection title="For a spreadsheet">
        <ListRow
          icon={Flame}
          title="Flares"
          subtitle={`${formatCount(flares.length, 'flare')} · CSV file`}
          onPress={() => csvExport.run(createFlaresCsv(flares, csvOptions))}
        />
        <ListRow
          icon={Droplet}
          title="Readings"
          subtitle={`${formatCount(readings.length, 'reading')} · CSV file`}
          onPress={() => csvExport.run(createReadingsCsv(readings, preferences, csvOptions))}
        />
      </RowSection>
      <RowSection
        title="For safekeeping"
        footnote="Your profile, flares, readings, medicines, appointments, tophi entries, lesson progress and coach questions. Photos and voice memos are listed, but their files aren’t included."
      >
        <ListRow
          icon={FileBraces}
          title="All records"
          subtitle={jsonExport.isRunning ? 'Preparing…' : 'JSON file'}
          onPress={jsonExport.run}
        />
      </RowSection>
      <Notice
        tone="primary"
        icon={LockOpen}
        message="Anyone who has an exported file can read it, so share it only with people you trust."
      />
    </Screen>
  );
}
