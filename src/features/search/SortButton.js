import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { RadioRow } from '../../components/RadioRow';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';

export function SortButton({ search: { sort, sortOptions, changeSort } }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectSort(option) {
    changeSort(option);
    sheet.close();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('search.sortBy')}
        aria-valuetext={t(`search.sorts.${sort}`)}
        onPress={sheet.open}
        className="min-h-touch shrink flex-row items-center gap-1 active:opacity-60"
      >
        <Icon name="swap-vertical" />
        <Text weight="medium" className="shrink">
          {t(`search.sorts.${sort}`)}
        </Text>
      </Pressable>
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close} title={t('search.sortBy')}>
        <SheetBody>
          {sortOptions.map((option) => (
            <RadioRow
              key={option}
              label={t(`search.sorts.${option}`)}
              isSelected={option === sort}
              onPress={() => selectSort(option)}
            />
          ))}
        </SheetBody>
      </Sheet>
    </>
  );
}
