import { STATE_BAR_CODES, getStateBarName } from '@dasti/domain/indianStates';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import FormTextField from '../ui/FormTextField';
import FormImageField from './FormImageField';
import FormSelectField from './FormSelectField';

export default function AdvocateVerificationFields({ control, imageFieldProps }) {
  const { t, i18n } = useTranslation('account');
  const stateBarOptions = STATE_BAR_CODES.map((code) => ({
    value: code,
    label: getStateBarName(code, i18n.language),
  }));

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="fullName"
          label={t('labels.fullName')}
          hint={t('hints.advocateName')}
        />
        <FormTextField
          control={control}
          name="enrolmentId"
          label={t('labels.enrolmentId')}
          hint={t('hints.enrolmentId')}
        />
        <FormSelectField
          control={control}
          name="stateBar"
          label={t('labels.stateBar')}
          options={stateBarOptions}
        />
      </Card>
      <Card>
        <FormImageField
          name="idCardUploadId"
          label={t('labels.idCard')}
          hint={t('hints.idImage')}
          {...imageFieldProps}
        />
      </Card>
    </>
  );
}
