import { useTranslation } from 'react-i18next';

import { getVerificationPath } from '../../api/queries/paths';
import Columns from '../../components/operator/Columns';
import DuplicateWarning from '../../components/operator/review/DuplicateWarning';
import IdImagesCard from '../../components/operator/review/IdImagesCard';
import ReviewActions from '../../components/operator/review/ReviewActions';
import SubmissionCard from '../../components/operator/review/SubmissionCard';
import DataState from '../../components/ui/DataState';
import Screen from '../../components/ui/Screen';
import { useLiveDocument } from '../../hooks/server/useLiveDocument';

export default function ReviewScreen({ route, navigation }) {
  const { t } = useTranslation('operator');
  const query = useLiveDocument(getVerificationPath(route.params.verificationId));
  const missing = {
    title: t('review.replacedTitle'),
    message: t('review.replacedMessage'),
    action: { title: t('review.openQueue'), onPress: () => navigation.popTo('ReviewQueue') },
  };
  return (
    <Screen
      footer={
        query.data && <ReviewActions verification={query.data} onDecided={navigation.goBack} />
      }
    >
      <DataState query={query} skeletonShape="cards" missing={missing}>
        {(verification) => (
          <>
            <DuplicateWarning verificationId={verification.id} />
            <Columns
              left={<SubmissionCard verification={verification} />}
              right={<IdImagesCard verification={verification} />}
            />
          </>
        )}
      </DataState>
    </Screen>
  );
}
