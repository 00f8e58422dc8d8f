import { type ReactNode, useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useCloud } from '../../hooks/useCloud';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useTranslation } from '../../hooks/useTranslation';
import { signOut } from '../../store/cloud/session';
import { DeleteAccountRow } from './DeleteAccountRow';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { PlanRow } from '../plans/PlanRow';
import { Intro } from '../../components/Intro';
import { SignOutDialog } from './SignOutDialog';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';

export function CloudAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const cloud = useCloud();
  const user = useCloudUser();
  const confirmPin = useConfirmPin();
  const action = useAction();
  const [asking, setAsking] = useState(false);
  useLeaveWhen(!user);
  if (!cloud || !user) return null;

  const leaveAccount = () => {
    setAsking(false);
    action.run(async () => (await confirmPin()) && signOut(cloud));
  };

  return (
    <Screen title={t('cloud.title')} body="rows">
      <Intro headline={user.email} detail={t('cloud.useOnAnotherPhone')} />
      <Notice inset kind="error" message={action.error} />
      <PlanRow />
      <ListRow
        icon="logout"
        title={t('cloud.signOut')}
        onPress={() => setAsking(true)}
      />
      <DeleteAccountRow />
      {asking && (
        <SignOutDialog
          onConfirm={leaveAccount}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
