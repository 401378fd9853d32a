import { useAction } from '@/features/shell/useAction';
import type { Session } from '@/store/sessionThunks';
import { useApi } from '@/store/useApi';
import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { fakeBilling } from './billing/fakeBilling';
import { demoAccountLabels } from './demoAccountLabels';

export function DemoAccounts({ onVerified }: { onVerified: (session: Session) => Promise<void> }) {
  const api = useApi();
  const signIn = useAction(async (account: string) => {
    if (account === 'expired') await fakeBilling.markTrialUsed();
    await onVerified(
      await api.request<Session>({ method: 'post', url: '/dev/demo-sessions', data: { account } }),
    );
  });

  return (
    <Card title="Demo accounts">
      <ChipGroup label="Demo accounts">
        {Object.entries(demoAccountLabels).map(([account, label]) => (
          <Chip key={account} label={label} onPress={() => signIn.run(account)} />
        ))}
      </ChipGroup>
    </Card>
  );
}
