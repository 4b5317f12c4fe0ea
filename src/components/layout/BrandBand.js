import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../Card';

/** The orange header. `card` is the content of a white card that overlaps its lower edge. */
export function BrandBand({ card, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View>
      <View className="bg-brand" style={{ paddingTop: insets.top }}>
        <View className={card ? 'px-5 pb-11 pt-1' : 'px-5 pb-8 pt-1'}>{children}</View>
      </View>
      {card && (
        <Card variant="raised" className="mx-gutter -mt-9">
          {card}
        </Card>
      )}
    </View>
  );
}

/** Keeps the status bar readable once a `BrandBand` has scrolled away. Render it last. */
export function StatusBarBackdrop() {
  const insets = useSafeAreaInsets();
  return <View className="absolute top-0 w-full bg-brand" style={{ height: insets.top }} />;
}
