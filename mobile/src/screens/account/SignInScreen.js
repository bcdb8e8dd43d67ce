import { getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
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
  const [linkedPage] = useState(getLinkedPage);
  const isDeletionLink = linkedPage === 'delete-account';

  useEffect(() => {
    if (Platform.OS !== 'android' || !codeRequest) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      clearCodeRequest();
      return true;
    });
    return () => subscription.remove();
  }, [codeRequest]);

  return (
    <BrandScreen>
      {isDeletionLink && <Banner icon="trash-outline" message={t('deletionIntro')} />}
      {codeRequest ? (
        <CodeStep codeRequest={codeRequest} />
      ) : (
        <>
          <LanguageSwitch onDark />
          <EmailStep typedEmail={typedEmail} onChangeEmail={setTypedEmail} />
        </>
      )}
      <LegalLinks initialDocumentName={isDeletionLink ? null : linkedPage} />
    </BrandScreen>
  );
}
