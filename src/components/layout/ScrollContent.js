import { ScrollView, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { BrandRefreshControl } from '../feedback/BrandRefreshControl';

/** The scrolling body of a screen. `header` scrolls with it and has no gutter. */
export function ScrollContent({ header, onRefresh, hasFooter = false, children }) {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <BrandRefreshControl {...refreshProps} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: hasFooter ? 0 : bottomInset }}
    >
      {header}
      <View className="grow gap-gap px-gutter pb-gutter pt-gap">{children}</View>
    </ScrollView>
  );
}
