import { COPY_URGENCIES } from '@dasti/domain/draftContent';
import { getDetailFields } from '@dasti/domain/services';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/time/useToday';
import Card from '../ui/Card';
import ChoicePills from '../ui/ChoicePills';
import DateField from '../ui/DateField';
import FormTextField from '../ui/FormTextField';

function MultilineField(props) {
  return <FormTextField multiline {...props} />;
}

function HearingDateField({ control, name, ...props }) {
  const { value, onChange } = useController({ control, name }).field;
  const today = useToday();
  return <DateField value={value} onChange={onChange} minDate={today} {...props} />;
}

function UrgencyField({ control, name, ...props }) {
  const { t } = useTranslation('task');
  const { value, onChange } = useController({ control, name }).field;
  const options = COPY_URGENCIES.map((urgency) => ({
    value: urgency,
    label: t(`case.urgency.${urgency}`),
  }));
  const toggleUrgency = (urgency) => onChange(urgency === value ? null : urgency);
  return <ChoicePills options={options} value={value} onChange={toggleUrgency} {...props} />;
}

const FIELD_COMPONENTS = {
  partyToServe: MultilineField,
  nextHearingDate: HearingDateField,
  papersToCopy: MultilineField,
  copyCount: FormTextField,
  copyUrgency: UrgencyField,
};

/** The optional details that only the category of `service` asks for. */
export default function ServiceFieldsCard({ control, service }) {
  const { t } = useTranslation('task');
  const fieldNames = getDetailFields(service);
  if (fieldNames.length === 0) return null;

  return (
    <Card>
      {fieldNames.map((name) => {
        const FieldComponent = FIELD_COMPONENTS[name];
        return (
          <FieldComponent
            key={name}
            control={control}
            name={name}
            label={t(`case.${name}`)}
            optional
          />
        );
      })}
    </Card>
  );
}
