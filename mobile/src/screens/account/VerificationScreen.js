import { useEffect } from 'react';
import VerificationForm from '../../components/account/VerificationForm';
import VerificationStatus from '../../components/account/VerificationStatus';
import Screen from '../../components/ui/Screen';
import Skeleton from '../../components/ui/Skeleton';
import { useOwnVerification } from '../../hooks/account/useOwnVerification';
import { useSession } from '../../hooks/account/useSession';
import { useVerificationDraft } from '../../hooks/account/useVerificationDraft';
import { accountStorage } from '../../store/accountStorage';
import { logStorageError } from '../../store/deviceStorage';
import { useSessionStore } from '../../store/session';
import { discardUploadGroup } from '../../store/uploadStore';

const IMAGE_FIELDS = ['idCardUploadId', 'frontUploadId', 'backUploadId', 'portraitUploadId'];

function discardDraft(storageKey) {
  Promise.all([
    accountStorage.removeItem(storageKey),
    ...IMAGE_FIELDS.map((name) => discardUploadGroup(`${storageKey}/${name}`)),
  ]).catch(logStorageError);
}

export default function VerificationScreen({ navigation }) {
  const { user } = useSession();
  const { verificationId, verificationState } = user;
  const verificationQuery = useOwnVerification(verificationId);
  const { storageKey, draft, isLoaded, saveDraft } = useVerificationDraft(user);
  const needsSubmission =
    user.role !== 'operator' && (verificationState === null || verificationState === 'rejected');

  // A new verificationId proves the submission, even when the command's reply is lost.
  useEffect(
    () =>
      useSessionStore.subscribe((session) => {
        if (session.user?.verificationId !== verificationId) discardDraft(storageKey);
      }),
    [verificationId, storageKey],
  );

  const showsForm = needsSubmission || draft !== null;
  // The form takes its initial values from the previous submission.
  const isLoadingSubmission = Boolean(verificationId) && verificationQuery.status === 'loading';

  if (!isLoaded || (showsForm && isLoadingSubmission)) {
    return (
      <Screen>
        <Skeleton shape={showsForm ? 'form' : 'cards'} />
      </Screen>
    );
  }
  if (showsForm) {
    return (
      <VerificationForm
        key={storageKey}
        storageKey={storageKey}
        draftValues={draft}
        previousSubmission={verificationQuery.data}
        onChange={saveDraft}
        onCancel={needsSubmission ? null : () => discardDraft(storageKey)}
      />
    );
  }
  return (
    <VerificationStatus
      verificationQuery={verificationQuery}
      onEdit={() => saveDraft({})}
      onContinue={() => navigation.popToTop()}
    />
  );
}
