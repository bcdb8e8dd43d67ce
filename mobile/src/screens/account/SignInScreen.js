import { getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import BackupCodeStep from '../../components/account/BackupCodeStep';
import BrandScreen from '../../components/account/BrandScreen';
import CodeStep from '../../components/account/CodeStep';
import EmailStep from '../../components/account/EmailStep';
import LanguageSwitch from '../../components/account/LanguageSwitch';
import LegalLinks from '../../components/account/LegalLinks';
import Banner from '../../components/ui/Banner';
import { clearCodeRequest, useSignInStore } from '../../store/signIn';

/** There is no navigator before sign-in. The link is left for the navigator that follows it. */
function getLinkedPage() {
  return getLinkingURL()?.match(/\/(privacy|terms|delete-account)\/?(?:[?#]|$)/)?.[1] ?? null;
}

export default function SignInScreen() {
  const { t } = useTranslation('signIn');
  const codeRequest = useSignInStore((signIn) => signIn.codeRequest);
  const [typedEmail, setTypedEmail] = useState(codeRequest?.email ?? '');
  const [backupCodeEmail, setBackupCodeEmail] = useState(null);
  const [linkedPage] = useState(getLinkedPage);
  const isDeletionLink = linkedPage === 'delete-account';

  useEffect(() => {
    if (Platform.OS !== 'android' || !(codeRequest || backupCodeEmail)) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (backupCodeEmail) setBackupCodeEmail(null);
      else clearCodeRequest();
      return true;
    });
    return () => subscription.remove();
  }, [codeRequest, backupCodeEmail]);

  function renderStep() {
    if (backupCodeEmail) {
      return <BackupCodeStep email={backupCodeEmail} onClose={() => setBackupCodeEmail(null)} />;
    }
    if (codeRequest) {
      return <CodeStep codeRequest={codeRequest} onUseBackupCode={setBackupCodeEmail} />;
    }
    return (
      <>
        <LanguageSwitch onDark />
        <EmailStep
          typedEmail={typedEmail}
          onChangeEmail={setTypedEmail}
          onUseBackupCode={setBackupCodeEmail}
        />
      </>
    );
  }

  return (
    <BrandScreen>
      {isDeletionLink && <Banner icon="trash-outline" message={t('deletionIntro')} />}
      {renderStep()}
      <LegalLinks initialDocumentName={isDeletionLink ? null : linkedPage} />
    </BrandScreen>
  );
}
