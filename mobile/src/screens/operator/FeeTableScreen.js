import { SERVICE_CATEGORIES } from '@dasti/domain/services';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CourtFeeCapCard from '../../components/operator/fees/CourtFeeCapCard';
import ServiceFeeRow from '../../components/operator/fees/ServiceFeeRow';
import ServiceFeeSheet from '../../components/operator/fees/ServiceFeeSheet';
import Card from '../../components/ui/Card';
import LoadError from '../../components/ui/LoadError';
import LoadingState from '../../components/ui/LoadingState';
import Screen from '../../components/ui/Screen';
import { useLiveList } from '../../hooks/server/useLiveList';

export default function FeeTableScreen() {
  const { t } = useTranslation('operator');
  const serviceTypes = useLiveList({ path: 'serviceTypes' }, { persist: true });
  const [editedCode, setEditedCode] = useState(null);
  const findServiceType = (code) => serviceTypes.items.find(({ id }) => id === code);
  const hasData = serviceTypes.status === 'ready' || serviceTypes.items.length > 0;

  return (
    <Screen cachedAt={serviceTypes.cachedAt}>
      {serviceTypes.status === 'loading' && <LoadingState />}
      {serviceTypes.error && (
        <LoadError error={serviceTypes.error} onRetry={serviceTypes.refresh} hasData={hasData} />
      )}
      {hasData && (
        <>
          {Object.entries(SERVICE_CATEGORIES).map(([category, { codes }]) => (
            <Card key={category} title={t(`terms:serviceCategory.${category}`)}>
              {codes.map((code) => (
                <ServiceFeeRow
                  key={code}
                  code={code}
                  serviceType={findServiceType(code)}
                  onPress={() => setEditedCode(code)}
                />
              ))}
            </Card>
          ))}
          <CourtFeeCapCard />
        </>
      )}
      {editedCode && (
        <ServiceFeeSheet
          code={editedCode}
          serviceType={findServiceType(editedCode)}
          onClose={() => setEditedCode(null)}
        />
      )}
    </Screen>
  );
}
