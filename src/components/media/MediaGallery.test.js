import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushEffects } from '../../testing/asyncEvents';
import { buildAttachment, buildMedia } from '../../testing/factories';
import { renderScreen } from '../../testing/renderScreen';
import { setTestOffline } from '../../testing/testSession';
import { pressButton } from '../../testing/screenSteps';
import MediaGallery from './MediaGallery';

const photos = [buildMedia(), buildMedia()];
const video = buildMedia({ type: 'video', durationSec: 30 });
const removedPhoto = buildMedia({ removedAt: '2027-01-09T10:00:00Z' });

async function renderGallery(media, options) {
  const result = renderScreen(<MediaGallery issueId="issue-1" media={media} />, options);
  await flushEffects();
  return result;
}

test('loads photos at thumbnail size', async () => {
  const { services } = await renderGallery([photos[0]]);

  expect(services.mediaSources.getImageSource.mock.calls).toEqual([
    [{ mediaId: photos[0].id, size: 'thumbnail' }],
  ]);
});

test("loads a draft's attachment from the phone", async () => {
  const attachment = buildAttachment();
  await renderGallery([attachment]);

  expect(JSON.stringify(screen.getByTestId('thumbnail-image').props.source)).toContain(
    attachment.fileName,
  );
});

test('opens the viewer at the tapped photo, without the removed one', async () => {
  const { navigation } = await renderGallery([removedPhoto, ...photos]);

  await pressButton('Photo 2 of 2');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'MediaViewer',
    params: { issueId: 'issue-1', items: photos, initialIndex: 1 },
  });
});

test('shows a marker instead of a removed photo', async () => {
  await renderGallery([removedPhoto]);

  expect(screen.getByText('Photo removed')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('evicts a removed photo from the cache', async () => {
  const { services } = await renderGallery([removedPhoto]);

  expect(services.mediaSources.evictImage).toHaveBeenCalledWith(removedPhoto.id);
});

test('loads a failed photo again when the connection returns', async () => {
  await renderGallery([photos[0]], { isOffline: true });
  fireEvent(screen.getByTestId('thumbnail-image'), 'error', { nativeEvent: { error: 'offline' } });
  expect(screen.getByText('Not loaded')).toBeOnTheScreen();

  setTestOffline(false);
  await flushEffects();

  expect(screen.getByTestId('thumbnail-image')).toBeOnTheScreen();
});

test('does not download a video before it is tapped', async () => {
  const { services } = await renderGallery([video]);

  expect(services.mediaSources.getVideoSource).not.toHaveBeenCalled();
});

test('plays a video inline', async () => {
  await renderGallery([video]);

  await pressButton('Play video, 0:30');

  expect(screen.getByTestId('video-view').props.player.play).toHaveBeenCalled();
});

test('stops a video when another screen opens', async () => {
  const { navigation } = await renderGallery([video]);
  await pressButton('Play video, 0:30');

  act(() => navigation.navigate('AddUpdate'));

  expect(screen.queryByTestId('video-view', { includeHiddenElements: true })).toBeNull();
});

test('offers Retry for a video that fails to play', async () => {
  await renderGallery([video]);
  await pressButton('Play video, 0:30');
  const { player } = screen.getByTestId('video-view').props;
  act(() => player.emit('statusChange', { status: 'error' }));

  await pressButton('Retry');

  expect(screen.getByTestId('video-view').props.player).not.toBe(player);
});

test('does not stretch a video, which Yoga would collapse to a height of 0', async () => {
  await renderGallery([video]);

  expect(screen.getByTestId('media-gallery')).toHaveStyle({ alignItems: 'flex-start' });
});
