import { useNavigation } from '@react-navigation/native';

import { getDashboard } from '../services/api/dashboard.service';
import useLiveInterval from './useLiveInterval';
import useReadiness from './useReadiness';
import useRemote from './useRemote';
import useRuntime from './useRuntime';

export default function useDashboard() {
  const navigation = useNavigation();
  return {
    today: useRemote(['dashboard'], getDashboard, { refetchInterval: useLiveInterval() }),
    readiness: useReadiness(),
    refresh: useRuntime().refresh,
    openRecords: (filters) => navigation.navigate('Records', filters),
  };
}
