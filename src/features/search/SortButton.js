import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { RadioRow } from '../../components/RadioRow';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';

// The result count above the button belongs to its touch target.
const HIT_SLOP = { top: 22, bottom: 4 };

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
        hitSlop={HIT_SLOP}
        onPress={sheet.open}
        className="flex-row items-center gap-0.5 active:opacity-60"
      >
        <Icon name="swap-vertical" size="small" color="muted-strong" />
        <Text weight="medium" color="muted-strong" className="shrink">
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
