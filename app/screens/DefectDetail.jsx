import { Loaded, Page } from '../components/common';
import DecisionPage from '../components/DefectDetail/DecisionPage';
import DefectRecord from '../components/DefectDetail/DefectRecord';
import useDefectDetail from '../hooks/faults/useDefectDetail';

/** One fault. Admins decide what is done about it; the driver who reported it follows along. */
export default function DefectDetail({ route: { params } }) {
  const { query, defect, canDecide, refresh } = useDefectDetail(params.id);
  if (canDecide) return <DecisionPage key={defect.id} defect={defect} onRefresh={refresh} />;
  return (
    <Page onRefresh={refresh}>
      <Loaded query={query}>{() => <DefectRecord defect={defect} />}</Loaded>
    </Page>
  );
}
