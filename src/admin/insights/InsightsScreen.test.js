import { fireEvent, screen } from '@testing-library/react-native';

import { renderAdminScreen } from '../../testing/adminScreens';
import { buildStatistics } from '../../testing/factories';
import { getRequests, mockFailure, mockResponse } from '../../testing/mockApi';
import { pressButton, pressControl } from '../../testing/screenSteps';
import FilteredIssuesScreen from '../tracking/FilteredIssuesScreen';
import InsightsScreen from './InsightsScreen';

const STATISTICS_ROUTE = 'GET /issues/statistics';
const statistics = buildStatistics();

// The charts never clear their timeouts, so real ones would fire during a later test file.
jest.useFakeTimers();

function renderInsights(overrides) {
  mockResponse(STATISTICS_ROUTE, { ...statistics, ...overrides });
  renderAdminScreen(<InsightsScreen />, { screens: { FilteredIssues: FilteredIssuesScreen } });
}

test('shows the medians and the share on time', async () => {
  renderInsights();

  expect(await screen.findByText('24 min')).toBeOnTheScreen();
  expect(screen.getByText('3.2 h')).toBeOnTheScreen();
  expect(screen.getByText('93%')).toBeOnTheScreen();
});

test('a figure without data is a dash, not zero', async () => {
  renderInsights({ medianSecondsToResolve: undefined, onTimeShare: undefined });

  expect(await screen.findAllByText('–')).toHaveLength(2);
});

test.each([30, 90])('the "%i days" tab requests that period', async (days) => {
  renderInsights();

  await pressControl('tab', `${days} days`);

  expect(getRequests(STATISTICS_ROUTE).at(-1).params).toEqual({ days });
});

test('the chart has a summary for screen readers', async () => {
  renderInsights({ days: statistics.days.with(2, { ...statistics.days[2], reportedCount: 9 }) });

  expect(await screen.findByRole('img')).toHaveAccessibleName(
    'Chart of the last 7 days. Reported: 33. Resolved: 21. Most reports in a day: 9, on 5 Jan.',
  );
});

test('touching the chart shows the figures of that day', async () => {
  renderInsights();
  const chart = await screen.findByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 100 } });

  expect(screen.getByRole('heading', { name: '5 Jan' })).toBeOnTheScreen();
  expect(screen.getByText('Reported 4')).toBeOnTheScreen();
});

test.each([
  ['Noise: 8 reports', { category: 'noise' }],
  ['Ward 3 Corridor · Floor 2: 19 reports', { areaId: statistics.areas[0].areaId }],
])('"%s" lists the issues of that row and period', async (rowName, expectedFilters) => {
  renderInsights();

  await pressButton(rowName);

  const { limit, ...actualFilters } = getRequests('GET /issues')[0].params;
  expect(actualFilters).toEqual({ ...expectedFilters, from: '2027-01-03', to: '2027-01-09' });
});

test('a period without activity says so', async () => {
  renderInsights({
    days: statistics.days.map(({ date }) => ({ date, reportedCount: 0, resolvedCount: 0 })),
  });

  expect(await screen.findByText('No reports in the last 7 days')).toBeOnTheScreen();
});

test('a 403 shows "Not available."', async () => {
  mockFailure(STATISTICS_ROUTE, 'forbidden');
  renderAdminScreen(<InsightsScreen />);

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
});
