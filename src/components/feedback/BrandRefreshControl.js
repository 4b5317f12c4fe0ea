import { RefreshControl } from 'react-native';

import { colors } from '../../styles/tokens';

/** On Android the scroll view passes itself in as `children`, so all props are forwarded. */
export function BrandRefreshControl(props) {
  return <RefreshControl colors={[colors.brand]} tintColor={colors.brand} {...props} />;
}
