import { applyStatus } from '../../fixtures/applications';
import { createPage, findById } from '../responses';

const INBOX_PAGE_SIZE = 20;
const STATUS_GROUPS = ['waiting', 'invited', 'decided'];
const STATUSES = ['sent', 'viewed', 'invited', 'declined', 'accepted', 'withdrawn'];

function filterByField(applications, fieldName, value) {
  return applications.filter((application) => !value || application[fieldName] === value);
}

function countByField(applications, fieldName, values) {
  const counts = values.map((value) => [
    value,
    filterByField(applications, fieldName, value).length,
  ]);
  return { all: applications.length, ...Object.fromEntries(counts) };
}

function listApplications({ query, state }) {
  const applications = filterByField(state.applications, 'role', 'seeker');
  return createPage(filterByField(applications, 'statusGroup', query.statusGroup), {
    counts: countByField(applications, 'statusGroup', STATUS_GROUPS),
  });
}

function listListingApplications({ query, state }) {
  const applications = filterByField(state.applications, 'role', 'lister');
  const rows = filterByField(applications, 'status', query.status)
    .sort((first, second) => second.priority - first.priority)
    .map((row) => ({ ...row, sharedDocumentCount: row.sharedDocuments.length }));
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + INBOX_PAGE_SIZE;
  return createPage(rows.slice(startIndex, endIndex), {
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
    counts: countByField(applications, 'status', STATUSES),
  });
}

function updateApplication({ params, body, state }) {
  const application = findById(state.applications, params.application_id);
  if (body.status) return applyStatus(application, body);
  const sharedDocuments = body.sharedDocIds.map((id) => findById(state.documents, id));
  return Object.assign(application, body, { sharedDocuments });
}

function declineApplications({ body: { applicationIds, listerNote }, state }) {
  for (const id of applicationIds) {
    applyStatus(findById(state.applications, id), { status: 'declined', listerNote });
  }
  return { declinedIds: applicationIds };
}

function countUnreadMessages(applications, role) {
  return applications
    .filter((row) => row.role === role)
    .reduce((total, row) => total + row.unreadMessageCount, 0);
}

function getBadges({ state: { applications, notifications } }) {
  return {
    unseenStatusChangeCount: applications.filter((row) => row.hasUnseenStatusChange).length,
    newApplicationCount: applications.filter((row) => row.allowedActions.includes('view')).length,
    unreadNotificationCount: notifications.filter((row) => !row.isRead).length,
    unreadSeekerMessageCount: countUnreadMessages(applications, 'seeker'),
    unreadListerMessageCount: countUnreadMessages(applications, 'lister'),
  };
}

export const applicationsResource = {
  createState: () => ({ applications: [] }),
  handlers: {
    listApplications,
    listListingApplications,
    updateApplication,
    declineApplications,
    getBadges,
    getApplication: ({ params, state }) => findById(state.applications, params.application_id),
    markApplicationSeen: ({ params, state }) => {
      findById(state.applications, params.application_id).hasUnseenStatusChange = false;
    },
  },
};
