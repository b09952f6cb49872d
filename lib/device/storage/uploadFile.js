import { UploadType } from 'expo-file-system';
import { AppState } from 'react-native';

const inLowerCase = (headers) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value])
  );

/**
 * An axios adapter that posts a JPEG as the form field `file`. The system sends
 * it, so it goes on when an iPhone is pocketed.
 */
export const uploadFile = (file) => async (request) => {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), request.timeout);
  try {
    const reply = await file.upload(request.baseURL + request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      headers: request.headers.setContentType(false).toJSON(true),
      // iOS may put off for hours a background transfer that begins in the background.
      sessionType:
        AppState.currentState === 'background' ? 'foreground' : 'background',
      signal: deadline.signal,
    });
    const headers = inLowerCase(reply.headers);
    return { status: reply.status, headers, data: reply.body };
  } finally {
    clearTimeout(timer);
  }
};
