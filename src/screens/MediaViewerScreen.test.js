import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushEffects } from '../testing/asyncEvents';
import { buildAccount, buildIssueDetail, buildMedia } from '../testing/factories';
import { getRequests, mockFailure, mockNetworkFailure, mockResponse } from '../testing/mockApi';
import { renderScreen, TEST_ROUTE_NAME } from '../testing/renderScreen';
import { pressButton } from '../testing/screenSteps';
import MediaViewerScreen from './MediaViewerScreen';

const REMOVE_ROUTE = 'DELETE /media/{id}';
const photos = [buildMedia(), buildMedia()];
const issue = buildIssueDetail({ media: photos });

async function renderViewer(role = 'user') {
  const result = renderScreen(<MediaViewerScreen />, {
    account: buildAccount({ role }),
    params: { issueId: issue.id, items: photos, initialIndex: 1 },
  });
  await flushEffects();
  return result;
}

test('opens at the chosen photo', async () => {
  await renderViewer();

  expect(screen.getByRole('heading')).toHaveTextContent('Photo 2 of 2');
});

test('changes the photo with a swipe', async () => {
  await renderViewer();

  const contentOffset = { x: Dimensions.get('window').width * 0.4 };
  fireEvent.scroll(screen.getByTestId('media-pager'), { nativeEvent: { contentOffset } });

  expect(screen.getByRole('heading')).toHaveTextContent('Photo 1 of 2');
});

test('changes the photo with a button', async () => {
  await renderViewer();

  await pressButton('Previous photo');

  expect(screen.getByRole('heading')).toHaveTextContent('Photo 1 of 2');
});

test('offers zooming once the photo has loaded', async () => {
  await renderViewer();

  const source = { width: 800, height: 600 };
  fireEvent(screen.getByTestId('viewer-image'), 'load', { nativeEvent: { source } });

  expect(screen.getByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
});

test('does not offer zooming for a photo that failed to load', async () => {
  await renderViewer();

  fireEvent(screen.getByTestId('viewer-image'), 'error', { nativeEvent: { error: 'timeout' } });

  expect(screen.queryByText('Pinch or double-tap to zoom')).toBeNull();
});

test('does not swipe while the photo is zoomed', async () => {
  await renderViewer();

  await act(async () => fireGestureHandler(getByGestureTestId('double-tap')));

  expect(screen.getByTestId('media-pager')).toHaveProp('scrollEnabled', false);
});

test('hides a photo that has been removed meanwhile', async () => {
  const media = [photos[0], { ...photos[1], removedAt: '2027-01-09T10:00:00Z' }];
  mockResponse('GET /issues/{id}', { ...issue, media });
  await renderViewer();

  expect(await screen.findByText('Photo removed')).toBeOnTheScreen();
});

test('hides the photos when access to the issue ends', async () => {
  mockFailure('GET /issues/{id}', 'forbidden');
  await renderViewer('staff');

  expect(await screen.findByText('Not available.')).toBeOnTheScreen();
  expect(screen.queryByTestId('viewer-image')).toBeNull();
});

describe('removal', () => {
  test.each(['user', 'staff'])('is not offered to the role %s', async (role) => {
    await renderViewer(role);

    expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
  });

  test('deletes the visible photo after an admin confirms, and closes the viewer', async () => {
    mockResponse(REMOVE_ROUTE);
    mockResponse('GET /issues/{id}', issue);
    const { navigation } = await renderViewer('admin');

    await pressButton('Remove photo');
    await pressButton('Remove');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
    expect(getRequests(REMOVE_ROUTE)).toMatchObject([{ path: `/media/${photos[1].id}` }]);
  });

  test('deletes nothing if the admin cancels', async () => {
    await renderViewer('admin');

    await pressButton('Remove photo');
    await pressButton('Cancel');

    expect(getRequests(REMOVE_ROUTE)).toEqual([]);
  });

  test('explains a failure and keeps the viewer open', async () => {
    mockNetworkFailure(REMOVE_ROUTE);
    const { navigation } = await renderViewer('admin');

    await pressButton('Remove photo');
    await pressButton('Remove');

    expect(await screen.findByText(/connection/)).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe(TEST_ROUTE_NAME);
  });
});
