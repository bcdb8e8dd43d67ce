import { COURT_CODES } from '@dasti/domain/courts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import CheckboxRow from '../ui/CheckboxRow';
import ChoicePills from '../ui/ChoicePills';
import FormTextField from '../ui/FormTextField';
import FormImageField from './FormImageField';

export default function RunnerVerificationFields({ control, imageFieldProps }) {
  const { t } = useTranslation('account');
  const courts = useController({ control, name: 'courts' });
  const consent = useController({ control, name: 'consent' });

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="fullName"
          label={t('labels.fullName')}
          hint={t('hints.runnerName')}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('labels.phone')}
          hint={t('hints.phone')}
        />
        <ChoicePills
          multiple
          label={t('labels.courts')}
          hint={t('hints.courts')}
          options={COURT_CODES.map((code) => ({ value: code, label: t(`terms:court.${code}`) }))}
          value={courts.field.value}
          error={courts.fieldState.error && t('verification.courtRequired')}
          onChange={courts.field.onChange}
        />
      </Card>
      <Card>
        <Banner
          icon="eye-off-outline"
          title={t('verification.maskedAadhaar.title')}
          message={t('verification.maskedAadhaar.message')}
        />
        <FormTextField control={control} name="aadhaarLast4" label={t('labels.aadhaarLast4')} />
        <FormImageField
          name="frontUploadId"
          label={t('labels.aadhaarFront')}
          {...imageFieldProps}
        />
        <FormImageField
          name="backUploadId"
          label={t('labels.aadhaarBack')}
          hint={t('hints.idImage')}
          {...imageFieldProps}
        />
      </Card>
      <Card>
        <FormImageField
          optional
          name="portraitUploadId"
          label={t('labels.portrait')}
          hint={t('hints.portrait')}
          {...imageFieldProps}
        />
      </Card>
      <Card>
        <CheckboxRow
          label={t('verification.consent')}
          value={consent.field.value}
          error={consent.fieldState.error && t('verification.consentRequired')}
          onChange={consent.field.onChange}
        />
      </Card>
    </>
  );
}
