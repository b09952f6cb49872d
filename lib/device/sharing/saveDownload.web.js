import { shareFile } from './shareFile';

export async function saveDownload({ api }, path, name, mimeType) {
  const content = await api.get(path, { responseType: 'blob', timeout: 0 });
  await shareFile(name, content, mimeType);
}
