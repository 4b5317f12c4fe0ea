import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  UpdateProfileBody,
  updateProfileBodyHouseholdAdultsMax,
  updateProfileBodyHouseholdAdultsMin,
  updateProfileBodyHouseholdChildrenMax,
  updateProfileBodyHouseholdChildrenMin,
} from '../../api/generated/schemas';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { createChoiceSchema, createTextSchema } from '../../components/form/fieldSchemas';
import { StepperField } from '../../components/form/StepperField';
import { TextField } from '../../components/form/TextField';
import { ProfileFormLayout } from './ProfileFormLayout';

const { shape } = UpdateProfileBody;

const schema = z.object({
  householdAdults: createChoiceSchema(shape.householdAdults, { isRequired: true }),
  householdChildren: createChoiceSchema(shape.householdChildren),
  moveInDate: createChoiceSchema(shape.moveInDate, { isRequired: true }),
  pets: createChoiceSchema(shape.pets),
  smoker: createChoiceSchema(shape.smoker),
  bio: createTextSchema(shape.bio),
});

function createEdits(changes) {
  return [{ section: 'household', changes }];
}

export function HouseholdForm({ profile }) {
  const { t } = useTranslation();
  const { householdAdults, householdChildren, moveInDate, pets, smoker, bio } = profile;
  const answerOptions = [
    { value: false, label: t('common.no') },
    { value: true, label: t('common.yes') },
  ];

  return (
    <ProfileFormLayout
      profile={profile}
      schema={schema}
      savedValues={{ householdAdults, householdChildren, moveInDate, pets, smoker, bio: bio ?? '' }}
      createEdits={createEdits}
    >
      <StepperField
        name="householdAdults"
        label={t('profile.household.adults')}
        minimum={updateProfileBodyHouseholdAdultsMin}
        maximum={updateProfileBodyHouseholdAdultsMax}
      />
      <StepperField
        name="householdChildren"
        label={t('profile.household.children')}
        minimum={updateProfileBodyHouseholdChildrenMin}
        maximum={updateProfileBodyHouseholdChildrenMax}
      />
      <DateField name="moveInDate" label={t('profile.household.moveIn')} minimumDate={new Date()} />
      <ChoiceField name="pets" label={t('profile.household.pets')} options={answerOptions} />
      <ChoiceField name="smoker" label={t('profile.household.smoker')} options={answerOptions} />
      <TextField
        name="bio"
        label={t('profile.household.bio')}
        hint={t('profile.household.bioHint')}
        multiline
      />
    </ProfileFormLayout>
  );
}
