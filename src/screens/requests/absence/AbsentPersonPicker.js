import { getDistinctNames } from '@rotaline/domain';
import { partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  EmptyState,
  GroupedList,
  ListRow,
  NoMatchesState,
  QueryState,
  Screen,
  SearchField,
} from '../../../components';
import { useSession } from '../../../hooks';
import { createSearch, joinDetails } from '../../../utils';
import { describePerson } from './describePerson';

function getSearchText({ name, employeeNumber }) {
  return joinDetails(name, employeeNumber);
}

export function AbsentPersonPicker({ people, queries, onSelect }) {
  const { t } = useTranslation();
  const { departmentsById } = useSession();
  const [searchText, setSearchText] = useState('');
  const findPeople = useMemo(() => createSearch(people, getSearchText), [people]);
  const namesById = useMemo(() => getDistinctNames(people), [people]);
  const [rosteredPeople, otherPeople] = partition(findPeople(searchText), ({ shift }) =>
    Boolean(shift),
  );

  function renderPerson({ item: person }) {
    return (
      <ListRow
        requiresNetwork
        left={<Avatar name={person.name} />}
        title={namesById[person.id]}
        subtitle={describePerson(person, departmentsById)}
        onPress={() => onSelect(person)}
      />
    );
  }

  return (
    <Screen
      title={t('recordAbsence.title')}
      isScrollable={false}
      toolbar={<SearchField label={t('recordAbsence.search')} onSearch={setSearchText} />}
    >
      <QueryState
        query={queries}
        isEmpty={people.length === 0}
        empty={
          <EmptyState
            icon="account-group-outline"
            title={t('recordAbsence.emptyTitle')}
            message={t('recordAbsence.emptyMessage')}
          />
        }
      >
        <GroupedList
          sections={[
            { key: 'rostered', title: t('recordAbsence.rostered'), data: rosteredPeople },
            { key: 'others', title: t('recordAbsence.others'), data: otherPeople },
          ]}
          renderItem={renderPerson}
          ListEmptyComponent={<NoMatchesState />}
        />
      </QueryState>
    </Screen>
  );
}
