import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getDashboard } from '../services/api/dashboard.service';
import useLiveInterval from './useLiveInterval';
import useReadiness from './useReadiness';
import useRemote from './useRemote';
import useRuntime from './useRuntime';

export default function useDashboard() {
  const navigation = useNavigation();
  const readiness = useReadiness();
  const tabBarBadge = readiness.unanswered.length;
  useEffect(() => navigation.setOptions({ tabBarBadge }), [navigation, tabBarBadge]);
  return {
    today: useRemote(['dashboard'], getDashboard, { refetchInterval: useLiveInterval() }),
    readiness,
    refresh: useRuntime().refresh,
    openRecords: (filters) => navigation.navigate('Records', filters),
  };
}
