import { Image } from 'expo-image';

export async function clearImageCache() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
