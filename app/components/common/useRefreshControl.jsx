import { useState } from 'react';
import { RefreshControl } from 'react-native';

import useTheme from '../../hooks/common/useTheme';

/** Pull to refresh, which spins only for a pull and not for a reload in the background. */
export default function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = async () => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.muted} />;
}
