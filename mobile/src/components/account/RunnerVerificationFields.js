import { COURT_CODES } from '@dasti/domain/courts';
import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import CheckboxRow from '../ui/CheckboxRow';
import ChoicePills from '../ui/ChoicePills';
import FormControl from '../ui/FormControl';
import FormTextField from '../ui/FormTextField';
import FormImageField from './FormImageField';

export default function RunnerVerificationFields({ control, imageFieldProps }) {
  const { t } = useTranslation('account');
  const courtOptions = COURT_CODES.map((code) => ({
    value: code,
    label: t(`terms:court.${code}`),
  }));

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
        <FormControl control={control} name="courts">
          {({ value, onChange, isInvalid }) => (
            <ChoicePills
              multiple
              label={t('labels.courts')}
              hint={t('hints.courts')}
              options={courtOptions}
              value={value}
              error={isInvalid && t('verification.courtRequired')}
              onChange={onChange}
            />
          )}
        </FormControl>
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
        <FormControl control={control} name="consent">
          {({ value, onChange, isInvalid }) => (
            <CheckboxRow
              label={t('verification.consent')}
              value={value}
              error={isInvalid && t('verification.consentRequired')}
              onChange={onChange}
            />
          )}
        </FormControl>
      </Card>
    </>
  );
}
