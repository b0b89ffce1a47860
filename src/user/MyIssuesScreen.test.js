import { screen } from '@testing-library/react-native';

import { buildDraft, buildIssue, buildIssueCounts, buildPage } from '../testing/factories';
import { mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { renderScreen } from '../testing/renderScreen';
import { pressButton } from '../testing/screenSteps';
import MyIssuesScreen from './MyIssuesScreen';

function renderMyIssues(issues, options) {
  mockResponse('GET /issues', buildPage(issues));
  return renderScreen(<MyIssuesScreen />, options);
}

test('without reports it leads to Scan', async () => {
  const { navigation } = renderMyIssues([]);
  await screen.findByText('No reports yet — scan a code to start.');

  await pressButton('Scan a code');

  expect(navigation.getCurrentRoute().name).toBe('Report');
});

test.each([
  [{ open: 2, resolved: 1 }, '2 open · 1 resolved'],
  [{ open: 0, resolved: 100 }, '100+ resolved'],
])('the counts %j read "%s"', async (counts, expectedText) => {
  mockResponse('GET /issues/counts', buildIssueCounts(counts));
  renderMyIssues([buildIssue()]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a draft is listed even when the list cannot load', async () => {
  mockNetworkFailure('GET /issues');
  renderScreen(<MyIssuesScreen />, { isOffline: true, drafts: [buildDraft()] });

  await screen.findByText('You are offline');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

test('a report that is listed while its response is outstanding appears once', async () => {
  const draft = buildDraft();
  renderMyIssues([buildIssue({ id: draft.issueId })], { drafts: [draft] });

  await screen.findByTestId('issue-card');

  expect(screen.queryByTestId('draft-card')).toBeNull();
});

test('Edit opens a refused draft in New Issue', async () => {
  const draft = buildDraft({ status: 'refused', error: { code: 'area_not_found' } });
  const { navigation } = renderMyIssues([], { drafts: [draft] });

  await pressButton('Edit');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'NewIssue',
    params: { draftId: draft.id, area: draft.area },
  });
});
