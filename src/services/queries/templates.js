import { limit, orderBy, query, where } from 'firebase/firestore';

import { createChunkedQueries } from '../documents';

function createDepartmentQueries(collection, departmentIds) {
  return createChunkedQueries(departmentIds, (ids) =>
    query(collection, where('departmentId', 'in', ids)),
  );
}

export function createTemplateQueries({ getCollection }) {
  return [getCollection('templates')];
}

export function createTeamQueries({ getCollection }, departmentIds) {
  return createDepartmentQueries(getCollection('teams'), departmentIds);
}

export function createTemplateRunQueries({ getCollection }, departmentIds) {
  return createDepartmentQueries(getCollection('templateRuns'), departmentIds);
}

export function createLatestRunQuery({ getCollection }, { templateId, departmentId }) {
  return query(
    getCollection('templateRuns'),
    where('templateId', '==', templateId),
    where('departmentId', '==', departmentId),
    orderBy('createdAt', 'desc'),
    limit(1),
  );
}
