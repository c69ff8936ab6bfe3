import AlertBell from '../components/Alerts/AlertBell';
import { FilterRow, NothingHere, Page, Row, Segments, Stack } from '../components/common';
import PagedList from '../components/common/PagedList';
import ListExport from '../components/RecordLists/ListExport';
import RecordFilters from '../components/RecordLists/RecordFilters';
import { listLayout, RECORD_LISTS } from '../components/RecordLists/recordLists';
import useCompanyTime from '../hooks/common/useCompanyTime';
import useIsDesktop from '../hooks/common/useIsDesktop';
import useRecords from '../hooks/records/useRecords';

const LISTS = Object.entries(RECORD_LISTS).map(([value, { label }]) => ({ value, label }));

export default function Records({ route }) {
  const { list, filters, isFiltered, query, change, showList, clear } = useRecords(route.params);
  const { label, statuses, dateField, groupOf, renderRow, empty } = listLayout(list, filters.status);
  const { day } = useCompanyTime();
  const isDesktop = useIsDesktop();
  const Filters = isDesktop ? Row : Stack;
  const noMatch = {
    icon: 'funnel-outline',
    tone: 'neutral',
    title: `No ${label.toLowerCase()} match`,
    message: 'Try another status, driver, vehicle or date range.',
    action: { label: 'Clear filters', onPress: clear },
  };
  return (
    <Page
      scroll={false}
      title="Records"
      action={<AlertBell />}
      header={<Segments label="List" options={LISTS} value={list} onChange={showList} />}
    >
      <PagedList
        key={list}
        query={query}
        groupOf={groupOf ?? ((record) => day(record[dateField]))}
        renderRow={renderRow}
        header={
          <Filters {...(isDesktop && { wrap: true, spread: true })} gap="sm">
            <FilterRow
              wrap={isDesktop}
              label="Status"
              options={statuses}
              value={filters.status ?? null}
              onChange={(status) => change({ status })}
            />
            <RecordFilters filters={filters} onChange={change} />
            {query.items.length > 0 && <ListExport list={list} filters={filters} />}
          </Filters>
        }
        empty={<NothingHere {...(isFiltered ? noMatch : empty)} />}
      />
    </Page>
  );
}
