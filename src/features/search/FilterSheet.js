import { useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormProvider, useFormContext } from '../../components/form/FormProvider';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { AllFilterFields, FIELDS_BY_FILTER_NAME } from './FilterFields';
import { convertFiltersToFormValues, filterFormSchema } from './filterForm';
import { buildListParams, CHIP_FILTER_NAMES } from './searchParams';
import { useSearchPreview } from './searchQueries';
import { DEFAULT_FILTERS, mergeFilters } from './searchSlice';
import { useResultCountValues } from './useResultCountValues';

const DEFAULT_FORM_VALUES = convertFiltersToFormValues(DEFAULT_FILTERS);

/** Applies the form, and says how many homes its current values match. */
function ShowResultsButton({ search }) {
  const { t } = useTranslation();
  const getCountValues = useResultCountValues();
  const { formApi } = useFormContext();
  const typedValues = useDebouncedValue(useSelector(formApi.store, (state) => state.values));
  const { success: isValid, data: changes } = filterFormSchema.safeParse(typedValues);
  const params = buildListParams({ ...search, filters: mergeFilters(search.filters, changes) });
  const preview = useSearchPreview(params, { isEnabled: isValid });
  const isCounted = isValid && preview.data && !preview.isPaused;
  return (
    <SubmitButton
      label={isCounted ? t('search.showHomes', getCountValues(preview.data)) : t('search.apply')}
      className="flex-1"
    />
  );
}

function FilterForm({ search, filterName, onApplied }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: filterFormSchema,
    defaultValues: convertFiltersToFormValues(search.filters),
    onSubmit: (changes) => {
      search.changeFilters(changes);
      onApplied();
    },
  });
  const Field = FIELDS_BY_FILTER_NAME[filterName];

  function resetFields() {
    for (const name of filterName ? [filterName] : CHIP_FILTER_NAMES) {
      form.formApi.setFieldValue(name, DEFAULT_FORM_VALUES[name]);
    }
  }

  const footer = (
    <>
      <Button variant="secondary" label={t('search.reset')} onPress={resetFields} />
      <ShowResultsButton search={search} />
    </>
  );
  return (
    <FormProvider form={form}>
      <SheetBody footer={footer} footerClassName="flex-row">
        {Field ? <Field /> : <AllFilterFields isNearMe={Boolean(search.origin)} />}
      </SheetBody>
    </FormProvider>
  );
}

/** Edits the filter `filterName`, or all filters when it is null. Reset keeps the location. */
export function FilterSheet({ search, filterName, isVisible, onClose }) {
  const { t } = useTranslation();
  const title = filterName ? t(`search.chips.${filterName}`) : t('search.filters');
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <FilterForm search={search} filterName={filterName} onApplied={onClose} />
    </Sheet>
  );
}
