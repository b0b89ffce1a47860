export async function fetchBlob(uri, headers) {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.blob();
}
