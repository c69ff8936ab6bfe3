import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import useFleetReadiness from './useFleetReadiness';
import { RESOURCE } from '../../constants/resources';
import { getDashboard } from '../../services/api/dashboard.service';
import useRemote, { useLiveInterval } from '../common/useRemote';
import useRuntime from '../common/useRuntime';

export default function useDashboard() {
  const navigation = useNavigation();
  const readiness = useFleetReadiness();
  const tabBarBadge = readiness.unanswered.length;
  useEffect(() => {
    navigation.setOptions({ tabBarBadge });
    // The side bar belongs to the stack, and can't read a tab's own options.
    navigation.getParent().setOptions({ markedTab: tabBarBadge > 0 && 'Dashboard' });
  }, [navigation, tabBarBadge]);
  return {
    today: useRemote([RESOURCE.dashboard], getDashboard, { refetchInterval: useLiveInterval() }),
    readiness,
    refresh: useRuntime().refresh,
    openRecords: (filters) => navigation.navigate('Records', filters),
  };
}
