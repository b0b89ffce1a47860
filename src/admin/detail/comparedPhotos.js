/** Returns the first report photo and the latest staff photo of finished work, or null. */
export function findComparedPhotos({ status, media }) {
  const isWorkFinished = status === 'work_done' || status === 'resolved';
  const photos = media.filter((file) => file.type === 'image' && !file.removedAt);
  const beforePhoto = photos.find((photo) => !photo.updateId);
  const afterPhoto = photos.findLast((photo) => photo.updateId);

  return isWorkFinished && beforePhoto && afterPhoto ? { beforePhoto, afterPhoto } : null;
}
