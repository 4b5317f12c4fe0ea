import { useTranslation } from 'react-i18next';

import { ProposeViewingBody } from '../../api/generated/schemas';
import { DateField } from '../../components/form/DateField';
import { createChoiceSchema } from '../../components/form/fieldSchemas';

export const EMPTY_VIEWING_TIME = { date: null, time: null };

/** Returns the fields of `ViewingTimeFields`, for a form's object schema. */
export function createViewingTimeShape({ isRequired }) {
  return {
    date: createChoiceSchema(ProposeViewingBody.shape.date, { isRequired }),
    time: createChoiceSchema(ProposeViewingBody.shape.time, { isRequired }),
  };
}

/** A refinement for optional fields: each of the two requires the other. */
export function requireDateWithTime({ date, time }, context) {
  if (Boolean(date) === Boolean(time)) return;
  const path = [date ? 'time' : 'date'];
  context.addIssue({ code: 'custom', params: { code: 'required' }, path });
}

export function ViewingTimeFields({ isRequired = false }) {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        name="date"
        label={isRequired ? t('viewings.date') : t('viewings.optionalDate')}
        minimumDate={new Date()}
        isClearable={!isRequired}
      />
      <DateField
        name="time"
        mode="time"
        label={t('viewings.time')}
        hint={t('viewings.timeHint')}
        isClearable={!isRequired}
      />
    </>
  );
}
